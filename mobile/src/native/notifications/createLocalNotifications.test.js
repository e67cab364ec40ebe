import notifee, {AlarmType, AndroidNotificationSetting} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {Platform} from 'react-native';
import {createLocalNotifications} from './createLocalNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

beforeEach(() => {
  jest.clearAllMocks();
  notifee.isChannelBlocked.mockResolvedValue(false);
  jest.replaceProperty(Platform, 'OS', 'android');
});

const ALERT = {id: 'alert-1', title: 'Tom & <b>Co</b>', body: 'New lead', data: {phone: null}};
const REMINDER = {...ALERT, timestamp: Date.UTC(2100, 0, 1)};

async function displayAlert(overrides) {
  await createLocalNotifications().display({...ALERT, ...overrides});
  return notifee.displayNotification.mock.lastCall[0];
}

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('reports authorization status %i as %s', async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({authorizationStatus});

  expect(await createLocalNotifications().getPermissionStatus()).toBe(expected);
});

test.each([
  ['android', 'Tom &amp; &lt;b&gt;Co&lt;/b&gt;'],
  ['ios', 'Tom & <b>Co</b>'],
])('displays a title as plain text on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect((await displayAlert()).title).toBe(expectedTitle);
});

test("passes Notifee's validation with a null value in data", async () => {
  const notification = await displayAlert({hasCallAction: true});

  expect(validateNotification(notification).id).toBe('alert-1');
});

test('launches the app for the Call action on Android', async () => {
  const {android} = await displayAlert({hasCallAction: true});

  expect(android.actions).toEqual([
    {title: 'Call', pressAction: {id: 'call', launchActivity: 'default'}},
  ]);
});

test('launches the app for the Call action on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const {ios} = await displayAlert({hasCallAction: true});

  expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
    {id: ios.categoryId, actions: [{id: 'call', title: 'Call', foreground: true}]},
  ]);
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules with %s', async (setting, expectedType) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    android: {alarm: AndroidNotificationSetting[setting]},
  });

  await createLocalNotifications().schedule(REMINDER);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(AlarmType[trigger.alarmManager.type]).toBe(expectedType);
});

test('schedules nothing for a past time', async () => {
  expect(await createLocalNotifications().schedule({...REMINDER, timestamp: 1})).toBe(false);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('lists a scheduled notification as it was passed in', async () => {
  const localNotifications = createLocalNotifications();
  await localNotifications.schedule(REMINDER);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValueOnce([{notification, trigger}]);

  expect(await localNotifications.listScheduled()).toEqual([REMINDER]);
});

test('lists a delivered notification as it was passed in, and no foreign one', async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    {notification: await displayAlert()},
    {notification: {id: 'connection'}},
  ]);

  expect(await createLocalNotifications().listDelivered()).toEqual([ALERT]);
});

test('reports a blocked alert channel as denied', async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await createLocalNotifications().getPermissionStatus()).toBe('denied');
});

test('starts the foreground service with the special-use type', async () => {
  await createLocalNotifications().startForegroundService({title: 'Sunward', body: 'Connected'});

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [1073741824],
  });
});

test('ends the task of the foreground service when it stops', async () => {
  const localNotifications = createLocalNotifications();
  const task = notifee.registerForegroundService.mock.lastCall[0]();

  await localNotifications.stopForegroundService();

  await expect(task).resolves.toBeUndefined();
});

test('starts no foreground service on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createLocalNotifications().startForegroundService({title: 'Sunward', body: 'Connected'});

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
