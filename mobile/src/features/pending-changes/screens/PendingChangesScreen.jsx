import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {Button, EmptyState, List, Screen} from '../../../design-system';
import {CloudCheckIcon, RefreshCwIcon} from '../../../design-system/icons';
import {selectIsOffline} from '../../../sync/connectionSlice';
import {selectOutboxEntries, selectUploads} from '../../../sync/outboxSlice';
import {selectLastSyncedAt} from '../../../sync/recordSelectors';
import {formatDateTime} from '../../../utils/formatDate';
import {OfflineNotice} from '../../sync-status/OfflineNotice';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {EntryCard} from '../components/EntryCard';
import {UploadCard} from '../components/UploadCard';

/** The items that wait for the user come first; the rest keep the order in which they are sent. */
const selectQueuedItems = createSelector(
  [selectOutboxEntries, selectUploads],
  (entries, uploads) => {
    const items = [...entries, ...uploads];
    return [
      ...items.filter(({status}) => status !== 'pending'),
      ...items.filter(({status}) => status === 'pending'),
    ];
  },
);

function renderItem({item}) {
  // The key stops a recycled cell from carrying one item's open sheet over to another.
  return item.operation ? (
    <EntryCard key={item.id} entry={item} />
  ) : (
    <UploadCard key={item.id} upload={item} />
  );
}

export function PendingChangesScreen({navigation}) {
  const items = useSelector(selectQueuedItems);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const isOffline = useSelector(selectIsOffline);
  const {isRefreshing, onRefresh} = useSyncRefresh();

  return (
    <Screen
      title="Pending changes"
      subtitle={lastSyncedAt ? `Last sync: ${formatDateTime(lastSyncedAt)}` : 'Not synced yet'}
      width="narrow"
      isScrollable={false}
      onBack={navigation.goBack}
      banner={isOffline ? <OfflineNotice message="Changes are safe on this device" /> : null}
      footer={
        <Button
          variant="tonal"
          icon={RefreshCwIcon}
          label="Sync now"
          isLoading={isRefreshing}
          onPress={onRefresh}
        />
      }>
      <List
        data={items}
        renderItem={renderItem}
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
        emptyState={
          <EmptyState
            icon={CloudCheckIcon}
            tone="success"
            title="Everything is synced"
            message="Changes that you make without signal wait here until they are sent."
          />
        }
      />
    </Screen>
  );
}
