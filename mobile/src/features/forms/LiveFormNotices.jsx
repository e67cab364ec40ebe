import {Banner} from '../../design-system';
import {HistoryIcon} from '../../design-system/icons';
import {RecordProblemBanner} from '../sync-status/RecordProblemBanner';
import {DiscardPrompt} from './DiscardPrompt';

/** The problem, draft and discard notices of a `useLiveRecordForm` form for `recordId`. */
export function LiveFormNotices({form, recordId}) {
  return (
    <>
      <RecordProblemBanner recordId={recordId} />
      {form.isDraftRestored ? (
        <Banner isCompact icon={HistoryIcon} title="Your unsaved draft is back" />
      ) : null}
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}
