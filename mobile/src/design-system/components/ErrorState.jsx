import {CircleAlertIcon, RefreshCwIcon} from '../icons';
import {EmptyState} from './EmptyState';

export function ErrorState({
  title = 'Something went wrong',
  message = 'Check your connection and try again.',
  onRetry,
  ...emptyStateProps
}) {
  return (
    <EmptyState
      icon={CircleAlertIcon}
      tone="error"
      title={title}
      message={message}
      actionLabel={onRetry ? 'Try again' : undefined}
      actionIcon={RefreshCwIcon}
      onAction={() => onRetry()}
      {...emptyStateProps}
    />
  );
}
