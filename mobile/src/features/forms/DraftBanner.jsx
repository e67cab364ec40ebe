import {Banner} from '../../design-system';
import {HistoryIcon} from '../../design-system/icons';

/** Reports the `draft` that `useFormDraft` restored, or offers to restore a stale one. */
export function DraftBanner({draft}) {
  if (!draft) return null;
  if (draft.isRestored)
    return <Banner isCompact icon={HistoryIcon} title="Your unsaved draft is back" />;
  return (
    <Banner
      tone="warning"
      icon={HistoryIcon}
      title="You have an older draft"
      message="These details have changed since you typed it. The form shows the latest ones."
      actionLabel="Use my draft"
      onAction={draft.restore}
    />
  );
}
