import {Banner} from '../../design-system';
import {SyncBanner} from '../sync-status/SyncBanner';
import {SubmitError} from './SubmitError';

/** The most urgent notice of the `form` of a deal's survey or proposal. */
export function DealRecordBanner({form, isDealRemoved}) {
  if (form.submitError) return <SubmitError form={form} />;
  if (!isDealRemoved) return <SyncBanner />;
  return (
    <Banner
      tone="warning"
      title="This deal was deleted or reassigned"
      message="Save to keep your work in Pending changes."
    />
  );
}
