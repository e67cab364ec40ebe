import {useSelector} from 'react-redux';
import {Banner} from '../../design-system';
import {selectIsOffline} from '../../sync/connectionSlice';
import {SubmitError} from '../forms/SubmitError';
import {OfflineNotice} from './OfflineNotice';

/**
 * The `banner` of a screen that bypasses the outbox. It shows why `form` was not saved, or that the
 * screen is offline, or that `query` is out of date.
 */
export function ConnectionBanner({query, form}) {
  const isOffline = useSelector(selectIsOffline);

  if (form?.submitError) return <SubmitError form={form} />;
  if (isOffline) return <OfflineNotice message="Changes here need a connection" />;
  if (query?.error && query.data) {
    return (
      <Banner
        tone="warning"
        isCompact
        title="This may be out of date"
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  return null;
}
