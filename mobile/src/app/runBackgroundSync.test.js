import {buildLead, buildUser} from '../../test/builders';
import {buildNotification} from '../../test/buildNotification';
import {startTestRuntime} from '../../test/startTestRuntime';
import {registerDevice} from '../features/notifications/alertDelivery';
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
