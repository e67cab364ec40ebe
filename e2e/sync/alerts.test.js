import {expect, test, vi} from 'vitest';
import {signOut} from '../../mobile/src/features/auth/authThunks.js';
import {
  deliverAlerts,
  selectDeviceRegistration,
} from '../../mobile/src/features/notifications/alertDelivery.js';
import {markAllNotificationsRead} from '../../mobile/src/features/notifications/notificationChanges.js';
import {selectUnreadCount} from '../../mobile/src/features/notifications/notificationSelectors.js';
import {selectIsSignedIn} from '../../mobile/src/sync/sessionSlice.js';
import {updateUser} from '../../server/src/services/userService.js';
import {
  createClient,
  createNotification,
  createTeam,
  useTestServer,
} from '../../server/test/index.js';
import {startServerProcess} from '../../server/test/startServerProcess.js';
import {createDevice} from './createDevice.js';

useTestServer();

const WAIT_OPTIONS = {timeout: 20_000};

/** Returns a registered device of `user`, with the payloads that its PushService has received. */
async function createAlertDevice(user) {
  const device = await createDevice({user});
  const {localNotifications, pushService} = device.adapters;
  const payloads = [];
  localNotifications.setPermissionStatus('granted');
  pushService.onReceive(payload => payloads.push(payload));
  await device.waitUntil(selectDeviceRegistration);
  return {
    ...device,
    payloads,
    listTitles: () => localNotifications.listDisplayed().map(({title}) => title),
    async catchUp() {
      await device.sync();
      await device.dispatch(deliverAlerts());
    },
  };
}

async function assignLead({manager, rep}, {firstName = 'Sam', url} = {}) {
  const lead = {firstName, phone: '+61491570157', ownerId: rep.id};
  const {body} = await createClient(manager, {url}).post('/leads', lead);
  return body.record;
}

function expectTitles(device, expectedTitles) {
  return expect.poll(device.listTitles, WAIT_OPTIONS).toEqual(expectedTitles);
}

test('delivers a new lead with its phone, prompted by the socket', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);

  const lead = await assignLead(team);

  await expect
    .poll(() => device.payloads, WAIT_OPTIONS)
    .toMatchObject([{recordType: 'lead', recordId: lead.id, phone: '+61491570157'}]);
});

test('delivers an alert once, across later syncs and a restart', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);
  await assignLead(team);

  await device.catchUp();
  await device.catchUp();
  await device.restart();
  await device.catchUp();

  expect(device.payloads).toHaveLength(1);
});

test('delivers an alert again that the system failed to display', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);
  vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const display = vi.spyOn(device.adapters.localNotifications, 'display');
  display.mockRejectedValueOnce(new Error('The notification service is unavailable'));
  await assignLead(team);
  await vi.waitUntil(() => display.mock.calls.length > 0, WAIT_OPTIONS);

  await device.catchUp();

  expect(device.listTitles()).toEqual(['New lead: Sam']);
});

test('lists the history at first sign-in without alerting', async () => {
  const {rep} = await createTeam();
  await createNotification({user: rep});
  const device = await createAlertDevice(rep);

  await device.catchUp();

  expect(selectUnreadCount(device.getState())).toBe(1);
  expect(device.listTitles()).toEqual([]);
});

test('catches up after a dropped connection', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);
  device.setOffline(true);
  await assignLead(team, {firstName: 'Sam'});
  await assignLead(team, {firstName: 'Jo'});

  device.setOffline(false);

  await expectTitles(device, ['New lead: Sam', 'New lead: Jo']);
});

test('shows the five newest alerts and a summary after a long gap', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);
  device.setOffline(true);
  for (const firstName of 'ABCDEFG') await assignLead(team, {firstName});

  device.setOffline(false);

  await expectTitles(device, [
    '2 more notifications',
    'New lead: C',
    'New lead: D',
    'New lead: E',
    'New lead: F',
    'New lead: G',
  ]);
});

test('delivers an alert that another server process wrote', async () => {
  const url = await startServerProcess();
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);

  await assignLead(team, {url});

  await expectTitles(device, ['New lead: Sam']);
});

test('withdraws the alerts and delivers no more after sign-out', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);
  const otherDevice = await createAlertDevice(team.rep);
  await assignLead(team, {firstName: 'Sam'});
  await device.catchUp();

  await device.dispatch(signOut());
  await assignLead(team, {firstName: 'Jo'});
  await expectTitles(otherDevice, ['New lead: Sam', 'New lead: Jo']);
  await device.catchUp();

  expect(device.listTitles()).toEqual([]);
});

test('delivers nothing after deactivation', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);
  device.setOffline(true);
  await assignLead(team);
  await updateUser(team.rep.id, {active: false});

  device.setOffline(false);
  await device.waitUntil(state => !selectIsSignedIn(state));
  await device.catchUp();

  expect(device.payloads).toEqual([]);
});

test('shows the next user of a device only their own alerts', async () => {
  const team = await createTeam();
  const device = await createAlertDevice(team.rep);
  await device.dispatch(signOut());
  await device.signIn(team.otherRep);
  await device.waitUntil(selectDeviceRegistration);

  await assignLead(team, {firstName: 'Sam'});
  await assignLead({...team, rep: team.otherRep}, {firstName: 'Jo'});

  await expectTitles(device, ['New lead: Jo']);
});

test('withdraws an alert that was read offline on another device', async () => {
  const team = await createTeam();
  const [phone, tablet] = [await createAlertDevice(team.rep), await createAlertDevice(team.rep)];
  await assignLead(team);
  await phone.catchUp();
  await expectTitles(tablet, ['New lead: Sam']);

  phone.setOffline(true);
  await phone.dispatch(markAllNotificationsRead());
  phone.setOffline(false);

  await expectTitles(tablet, []);
});

test('marks more notifications as read than one request takes', async () => {
  const {rep} = await createTeam();
  for (let count = 0; count < 501; count += 1) await createNotification({user: rep});
  const device = await createAlertDevice(rep);

  await device.dispatch(markAllNotificationsRead());
  await vi.waitUntil(() => device.getEntries().length === 0, WAIT_OPTIONS);

  expect(selectUnreadCount(device.getState())).toBe(0);
});
