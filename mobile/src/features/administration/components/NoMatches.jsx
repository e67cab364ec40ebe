import {EmptyState} from '../../../design-system';
import {SearchXIcon} from '../../../design-system/icons';

export function NoMatches({onClear}) {
  return (
    <EmptyState
      icon={SearchXIcon}
      tone="neutral"
      title="No matches"
      message="Check the spelling, or try fewer words."
      actionLabel="Clear search"
      onAction={onClear}
    />
  );
}
