import notifee, {EventType} from '@notifee/react-native';
import {listenForPresses} from './listenForPresses';
import {ALERT_CHANNEL, toNotifeeNotification} from './notifeeFormat';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const EXPECTED_PRESS = {id: 'alert-1', action: 'open', data: {recordId: 'lead-1'}};

function createPressDetail(actionId = 'default') {
  const alert = {id: 'alert-1', title: 'New lead', data: {recordId: 'lead-1'}};
  return {notification: toNotifeeNotification(alert, ALERT_CHANNEL), pressAction: {id: actionId}};
}

const emitForegroundEvent = (type, detail) =>
  notifee.onForegroundEvent.mock.lastCall[0]({type, detail});
const emitBackgroundEvent = (type, detail) =>
  notifee.onBackgroundEvent.mock.lastCall[0]({type, detail});

async function subscribeListener({subscribe = listenForPresses(), initialPress = null} = {}) {
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValueOnce(initialPress);
  subscribe(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return listener;
}

test('reports a press on the Call action', async () => {
  const listener = await subscribeListener();

  await emitForegroundEvent(EventType.ACTION_PRESS, createPressDetail('call'));

  expect(listener.mock.calls).toEqual([[{...EXPECTED_PRESS, action: 'call'}]]);
});

test('reports the press that launched the app', async () => {
  const listener = await subscribeListener({initialPress: createPressDetail()});

  expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
});

test('holds a background press until a listener subscribes', async () => {
  const subscribe = listenForPresses();
  await emitBackgroundEvent(EventType.PRESS, createPressDetail());

  const listener = await subscribeListener({subscribe});

  expect(listener.mock.calls).toEqual([[EXPECTED_PRESS]]);
});

test('reports a press once when all three routes deliver it', async () => {
  const detail = createPressDetail();
  const listener = await subscribeListener({initialPress: detail});

  await emitBackgroundEvent(EventType.PRESS, detail);
  await emitForegroundEvent(EventType.PRESS, detail);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a press on a later notification with the same id', async () => {
  const listener = await subscribeListener();

  await emitForegroundEvent(EventType.PRESS, createPressDetail());
  await emitForegroundEvent(EventType.PRESS, createPressDetail());

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a dismissal', async () => {
  const listener = await subscribeListener();

  await emitForegroundEvent(EventType.DISMISSED, createPressDetail());

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a press on the foreground service notification', async () => {
  const listener = await subscribeListener();

  await emitForegroundEvent(EventType.PRESS, {notification: {id: 'connection'}});

  expect(listener).not.toHaveBeenCalled();
});
