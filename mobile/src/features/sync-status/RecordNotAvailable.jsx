import {EmptyState, ListSkeleton, Screen} from '../../design-system';
import {SearchXIcon} from '../../design-system/icons';
import {FirstSyncGate} from './FirstSyncGate';
import {SyncBanner} from './SyncBanner';

/** The screen for a record that is not in the cache. */
export function RecordNotAvailable({onBack}) {
  return (
    <Screen width="narrow" onBack={onBack} banner={<SyncBanner />}>
      <FirstSyncGate skeleton={<ListSkeleton rowCount={3} />}>
        <EmptyState
          icon={SearchXIcon}
          title="Record not available"
          message="It may have been deleted or assigned to someone else."
          actionLabel={onBack ? 'Go back' : undefined}
          onAction={() => onBack()}
        />
      </FirstSyncGate>
    </Screen>
  );
}
