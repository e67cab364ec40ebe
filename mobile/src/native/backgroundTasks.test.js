import BackgroundFetch from 'react-native-background-fetch';
import {backgroundTasks} from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockReturnValue();
});

const runHeadlessTask = event => BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

test('keeps fetching after termination and after a restart', async () => {
  await backgroundTasks.register(jest.fn());

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes a task whose handler rejects', async () => {
  await backgroundTasks.register(jest.fn().mockRejectedValue(new Error('Offline')));
  const [, runTask] = BackgroundFetch.configure.mock.lastCall;

  await runTask('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('runs the handler as a headless task', async () => {
  const handler = jest.fn();
  await backgroundTasks.register(handler);

  await runHeadlessTask({taskId: 'task-1', timeout: false});

  expect(handler).toHaveBeenCalledTimes(1);
});

test('finishes a timed-out headless task without running the handler', async () => {
  const handler = jest.fn();
  await backgroundTasks.register(handler);

  await runHeadlessTask({taskId: 'task-1', timeout: true});

  expect(handler).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('resolves when the system refuses background fetch', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('Denied'));

  await expect(backgroundTasks.register(jest.fn())).resolves.toBeUndefined();
});
