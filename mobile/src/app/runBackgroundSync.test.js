import {buildLead, buildUser} from '../../test/builders';
import {buildNotification} from '../../test/buildNotification';
import {startTestRuntime} from '../../test/startTestRuntime';
import {launchApp} from '../features/auth/launchApp';
import {registerDevice} from '../features/notifications/alertDelivery';
import {selectSessionStatus} from '../sync/sessionSlice';
import {runBackgroundSync} from './runBackgroundSync';

test('has shown the alerts and scheduled the reminders when it resolves', async () => {
  const {store, adapters, api} = await startTestRuntime();
  const {localNotifications} = adapters;
  localNotifications.setPermissionStatus('granted');
  await store.dispatch(registerDevice());
  const lead = buildLead({nextFollowUpAt: '2099-01-01T00:00:00.000Z'});
  api.routes['GET /sync'] = {
    changes: {leads: [lead], notifications: [buildNotification({lead})]},
    removals: [],
    cursor: 'next',
    hasMore: false,
    currentUser: buildUser(),
  };

  await runBackgroundSync(adapters);

  expect(localNotifications.listDisplayed()).toMatchObject([{title: 'New lead: Tom Whelan'}]);
  expect(await localNotifications.listScheduled()).toMatchObject([
    {title: 'Follow up with Tom Whelan'},
  ]);
});

test('repeats a launch that could not read the storage', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const {store, adapters} = await startTestRuntime({user: null});
  adapters.secureStorage.setReadsFailing(true);
  await store.dispatch(launchApp());
  adapters.secureStorage.setReadsFailing(false);

  await runBackgroundSync(adapters);

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});
