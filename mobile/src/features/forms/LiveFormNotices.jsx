import {RecordProblemBanner} from '../sync-status/RecordProblemBanner';
import {DiscardPrompt} from './DiscardPrompt';
import {DraftBanner} from './DraftBanner';

/** The problem, draft and discard notices of a `useLiveRecordForm` form for `recordId`. */
export function LiveFormNotices({form, recordId}) {
  return (
    <>
      <RecordProblemBanner recordId={recordId} />
      <DraftBanner draft={form.draft} />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}
