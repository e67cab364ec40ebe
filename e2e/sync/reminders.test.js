import {addHours} from 'date-fns';
import {expect, onTestFinished, test, vi} from 'vitest';
import {signOut} from '../../mobile/src/features/auth/authThunks.js';
import {updateLead} from '../../mobile/src/features/leads/leadChanges.js';
import {reconcileReminders} from '../../mobile/src/features/reminders/reconcileReminders.js';
import {createClient, createLead, createTeam, useTestServer} from '../../server/test/index.js';
import {createDevice} from './createDevice.js';

useTestServer();

const WAIT_OPTIONS = {timeout: 20_000};

function getTimeInHours(hourCount) {
  return addHours(new Date(), hourCount).toISOString();
}

async function listRemindedLeadIds({adapters}) {
  const reminders = await adapters.localNotifications.listScheduled();
  return reminders
    .sort((left, right) => left.timestamp - right.timestamp)
    .map(({data}) => data.recordId);
}

function expectReminders(device, leads) {
  return expect
    .poll(() => listRemindedLeadIds(device), WAIT_OPTIONS)
    .toEqual(leads.map(({id}) => id));
}

async function createHourlyFollowUps(owner, count) {
  const leads = [];
  for (let hourCount = 1; hourCount <= count; hourCount += 1) {
    leads.push(await createLead({owner, nextFollowUpAt: getTimeInHours(hourCount)}));
  }
  return leads;
}

/** Returns a device that holds the reminder of its user's one `lead`. */
async function createRemindedDevice() {
  const team = await createTeam();
  const [lead] = await createHourlyFollowUps(team.rep, 1);
  const device = await createDevice({user: team.rep});
  await expectReminders(device, [lead]);
  return {...team, lead, device};
}

/** Returns a device that displays the reminder of its user's one `lead`. */
async function createDeviceWithDeliveredReminder() {
  const fixture = await createRemindedDevice();
  const {localNotifications} = fixture.device.adapters;
  localNotifications.setPermissionStatus('granted');
  await localNotifications.deliverScheduled(`reminder-${fixture.lead.id}`);
  return {...fixture, listDelivered: localNotifications.listDelivered};
}

function advanceClock(hourCount) {
  vi.useFakeTimers({toFake: ['Date'], now: addHours(new Date(), hourCount)});
  onTestFinished(() => vi.useRealTimers());
}

test('schedules a reminder with a Call action at the follow-up time', async () => {
  const {device, lead} = await createRemindedDevice();

  expect(await device.adapters.localNotifications.listScheduled()).toMatchObject([
    {
      title: 'Follow up with Ann Park',
      timestamp: Date.parse(lead.nextFollowUpAt),
      hasCallAction: true,
      data: {recordType: 'lead', phone: '+61491570156'},
    },
  ]);
});

test('schedules the earliest 48 of 200 follow-ups', async () => {
  const {rep} = await createTeam();
  const leads = await createHourlyFollowUps(rep, 200);

  const device = await createDevice({user: rep});

  await expectReminders(device, leads.slice(0, 48));
});

test('schedules the next follow-up when an earlier one is cleared offline', async () => {
  const {rep} = await createTeam();
  const leads = await createHourlyFollowUps(rep, 50);
  const device = await createDevice({user: rep});
  device.setOffline(true);

  await device.dispatch(updateLead(leads[0], {nextFollowUpAt: null}));

  await expectReminders(device, leads.slice(1, 49));
});

test('schedules nothing for a past time', async () => {
  const {rep} = await createTeam();
  await createLead({owner: rep, nextFollowUpAt: getTimeInHours(-1)});
  const futureLeads = await createHourlyFollowUps(rep, 1);

  const device = await createDevice({user: rep});

  await expectReminders(device, futureLeads);
});

test('reminds a manager only of their own leads', async () => {
  const {manager, rep} = await createTeam();
  await createHourlyFollowUps(rep, 1);
  const ownLeads = await createHourlyFollowUps(manager, 1);

  const device = await createDevice({user: manager});

  await expectReminders(device, ownLeads);
});

test('cancels the reminder of a lead that is reassigned', async () => {
  const {device, lead, manager, otherRep} = await createRemindedDevice();

  await createClient(manager).patch(`/leads/${lead.id}`, {
    updatedAt: lead.updatedAt,
    ownerId: otherRep.id,
  });

  await expectReminders(device, []);
});

test('cancels the reminders at sign-out', async () => {
  const {device} = await createRemindedDevice();

  await device.dispatch(signOut());

  await expectReminders(device, []);
});

test('restores the reminders at an offline launch', async () => {
  const {device, lead} = await createRemindedDevice();
  device.setOffline(true);
  await device.adapters.localNotifications.cancelAll();

  await device.restart();

  await expectReminders(device, [lead]);
});

test('leaves an unchanged reminder alone', async () => {
  const {device} = await createRemindedDevice();
  const schedule = vi.spyOn(device.adapters.localNotifications, 'schedule');

  await device.dispatch(reconcileReminders());

  expect(schedule).not.toHaveBeenCalled();
});

test('keeps a reminder that is due and that the system has yet to show', async () => {
  const {device, lead} = await createRemindedDevice();
  device.setOffline(true);
  advanceClock(2);

  await device.dispatch(reconcileReminders());

  expect(await listRemindedLeadIds(device)).toEqual([lead.id]);
});

test('frees the slot of a reminder whose alarm never fired', async () => {
  const {device} = await createRemindedDevice();
  device.setOffline(true);
  advanceClock(5);

  await device.dispatch(reconcileReminders());

  expect(await listRemindedLeadIds(device)).toEqual([]);
});

test('keeps a delivered reminder while its follow-up stands', async () => {
  const {device, listDelivered} = await createDeviceWithDeliveredReminder();

  await device.dispatch(reconcileReminders());

  expect(await listDelivered()).toHaveLength(1);
});

test('withdraws the delivered reminder of a lead that is reassigned', async () => {
  const {lead, manager, otherRep, listDelivered} = await createDeviceWithDeliveredReminder();

  await createClient(manager).patch(`/leads/${lead.id}`, {
    updatedAt: lead.updatedAt,
    ownerId: otherRep.id,
  });

  await expect.poll(listDelivered, WAIT_OPTIONS).toEqual([]);
});

test('replaces a delivered reminder with a scheduled one when it is snoozed', async () => {
  const {device, lead, listDelivered} = await createDeviceWithDeliveredReminder();
  const nextFollowUpAt = getTimeInHours(24);

  await device.dispatch(updateLead(lead, {nextFollowUpAt}));
  await device.dispatch(reconcileReminders());

  expect(await listDelivered()).toEqual([]);
  expect(await device.adapters.localNotifications.listScheduled()).toMatchObject([
    {timestamp: Date.parse(nextFollowUpAt)},
  ]);
});
