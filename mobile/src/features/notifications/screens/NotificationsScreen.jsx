import {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {
  EmptyState,
  IconButton,
  List,
  ListSkeleton,
  Screen,
  Section,
  SegmentedControl,
} from '../../../design-system';
import {BellIcon, CheckCheckIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {buildAlertPayload} from '../../../realtime/createPushService';
import {useCurrentTime} from '../../../utils/useCurrentTime';
import {useSaveAction} from '../../forms/useSaveAction';
import {FirstSyncGate} from '../../sync-status/FirstSyncGate';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {useSyncRefresh} from '../../sync-status/useSyncRefresh';
import {NotificationRow} from '../components/NotificationRow';
import {PermissionBanner} from '../components/PermissionBanner';
import {listNotificationItems} from '../listNotificationItems';
import {markAllNotificationsRead} from '../notificationChanges';
import {selectNotifications, selectUnreadNotifications} from '../notificationSelectors';
import {useAlertActions} from '../useAlertActions';

const FILTER_OPTIONS = [
  {value: 'all', label: 'All'},
  {value: 'unread', label: 'Unread'},
];

function getItemType(item) {
  return item.heading ? 'heading' : 'notification';
}

export function NotificationsScreen({navigation}) {
  const saveAction = useSaveAction();
  const refreshProps = useSyncRefresh();
  const now = useCurrentTime();
  const {openAlert, dialContact, markAsRead} = useAlertActions();
  const notifications = useSelector(selectNotifications);
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const [filter, setFilter] = useState('all');
  const hasNotifications = notifications.length > 0;
  const unreadCount = unreadNotifications.length;
  const items = useMemo(
    () => listNotificationItems(filter === 'all' ? notifications : unreadNotifications, now),
    [filter, notifications, now, unreadNotifications],
  );

  const handleOpen = useCallback(
    notification => openAlert(buildAlertPayload(notification)),
    [openAlert],
  );
  const handleCall = useCallback(
    notification => {
      const payload = buildAlertPayload(notification);
      markAsRead(payload);
      dialContact(payload);
    },
    [dialContact, markAsRead],
  );
  const renderItem = useCallback(
    ({item}) =>
      item.heading ? (
        <Section title={item.heading} />
      ) : (
        <NotificationRow notification={item} onOpen={handleOpen} onCall={handleCall} />
      ),
    [handleCall, handleOpen],
  );

  const emptyState = hasNotifications ? (
    <EmptyState
      icon={CheckCheckIcon}
      tone="success"
      title="You are all caught up"
      message="You have read every notification."
      actionLabel="Show all"
      onAction={() => setFilter('all')}
    />
  ) : (
    <EmptyState
      icon={BellIcon}
      title="No notifications yet"
      message="New leads and deal updates appear here."
      actionLabel="Choose your alerts"
      onAction={() => navigation.navigate(ROUTES.settings)}
    />
  );

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount.toLocaleString('en')} unread` : undefined}
      width="narrow"
      isScrollable={false}
      onBack={navigation.goBack}
      banner={<SyncBanner />}
      actions={
        unreadCount > 0 ? (
          <IconButton
            icon={CheckCheckIcon}
            label="Mark all as read"
            onPress={() => saveAction(markAllNotificationsRead(), 'All marked as read')}
          />
        ) : null
      }
      toolbar={
        hasNotifications ? (
          <SegmentedControl
            label="Show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        ) : null
      }>
      <List
        data={items}
        gap="sm"
        renderItem={renderItem}
        getItemType={getItemType}
        header={<PermissionBanner />}
        emptyState={<FirstSyncGate skeleton={<ListSkeleton />}>{emptyState}</FirstSyncGate>}
        {...refreshProps}
      />
    </Screen>
  );
}
