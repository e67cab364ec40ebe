import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {subDays} from 'date-fns';
import {buildLead} from '../../../../test/builders';
import {buildNotification} from '../../../../test/buildNotification';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {selectUnreadCount} from '../notificationSelectors';
import {NotificationsScreen} from './NotificationsScreen';

function renderScreen(
  records,
  {permission = 'granted', canScheduleExactAlarms = true, ...options} = {},
) {
  return renderWithProviders(NotificationsScreen, {
    records,
    beforeLaunch({localNotifications}) {
      localNotifications.setPermissionStatus(permission);
      localNotifications.setCanScheduleExactAlarms(canScheduleExactAlarms);
    },
    ...options,
  });
}

test('explains an empty list', async () => {
  await renderScreen({});

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('groups the notifications by day', async () => {
  const olderNotification = buildNotification({at: subDays(new Date(), 1).toISOString()});
  await renderScreen({
    notifications: [olderNotification, buildNotification(), buildNotification()],
  });

  const headings = await screen.findAllByText(/^(Today|Yesterday)$/);

  expect(headings.map(heading => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('opens the lead of a notification and marks it as read', async () => {
  const lead = buildLead();
  const {store, navigationActions} = await renderScreen(
    {leads: [lead], notifications: [buildNotification({lead})]},
    {isOffline: true},
  );

  fireEvent.press(await screen.findByText('New lead: Tom Whelan'));

  await waitFor(() => expect(selectUnreadCount(store.getState())).toBe(0));
  expect(navigationActions).toMatchObject([
    {payload: {name: 'LeadDetail', params: {leadId: lead.id}}},
  ]);
});

test('opens the enquiry of a notification', async () => {
  const notification = buildNotification({
    kind: 'new_enquiry',
    recordType: 'enquiry',
    recordId: 'enquiry-1',
    read: true,
  });
  const {navigationActions} = await renderScreen({notifications: [notification]});

  fireEvent.press(await screen.findByText(notification.title));

  expect(navigationActions).toMatchObject([
    {payload: {name: 'EnquiryDetail', params: {enquiryId: 'enquiry-1'}}},
  ]);
});

test('opens the list for a summary', async () => {
  const {navigationActions} = await renderScreen({
    notifications: [buildNotification({title: '12 new leads', read: true})],
  });

  fireEvent.press(await screen.findByText('12 new leads'));

  expect(navigationActions).toMatchObject([{payload: {name: 'Tabs', params: {screen: 'Leads'}}}]);
});

test('calls the lead from its notification', async () => {
  const lead = buildLead();
  const {adapters} = await renderScreen(
    {leads: [lead], notifications: [buildNotification({lead})]},
    {isOffline: true},
  );

  fireEvent.press(await screen.findByRole('button', {name: /^Call/}));

  await waitFor(() => expect(adapters.links.openedUrls).toEqual(['tel:+61491570156']));
});

test('marks all as read while offline', async () => {
  await renderScreen(
    {notifications: [buildNotification(), buildNotification()]},
    {isOffline: true},
  );
  fireEvent.press(await screen.findByRole('tab', {name: 'Unread'}));

  fireEvent.press(screen.getByRole('button', {name: 'Mark all as read'}));

  expect(await screen.findByText('You are all caught up')).toBeOnTheScreen();
});

test('keeps the list, and links to the system settings, when permission is denied', async () => {
  const {adapters} = await renderScreen(
    {notifications: [buildNotification()]},
    {permission: 'denied'},
  );
  const openSettings = jest.spyOn(adapters.localNotifications, 'openSettings');
  expect(await screen.findByText('New lead: Tom Whelan')).toBeOnTheScreen();

  fireEvent.press(await screen.findByRole('button', {name: 'Open settings'}));

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('warns when exact alarms are not allowed', async () => {
  await renderScreen({}, {canScheduleExactAlarms: false});

  expect(await screen.findByText('Reminders may be late')).toBeOnTheScreen();
});
