import {createRetryingTask} from './createRetryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shares one further run between the calls made during a run', async () => {
  const runTask = jest.fn().mockResolvedValue(null);
  const task = createRetryingTask(runTask);

  await Promise.all([task.run(), task.run(), task.run()]);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('retries a failed run', async () => {
  const runTask = jest.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue(null);
  await createRetryingTask(runTask).run();

  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('does not retry before retryAfterMs', async () => {
  const runTask = jest.fn().mockRejectedValue({retryAfterMs: 30_000});
  await createRetryingTask(runTask).run();

  await jest.advanceTimersByTimeAsync(29_999);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('does not retry after it is stopped', async () => {
  const runTask = jest.fn().mockRejectedValue(new Error('Timeout'));
  const task = createRetryingTask(runTask);
  await task.run();

  task.stop();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(1);
});
