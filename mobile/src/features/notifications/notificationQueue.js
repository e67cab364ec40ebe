import {createTaskQueue} from '../../utils/createTaskQueue';

function createNotificationQueue() {
  const runInOrder = createTaskQueue();
  let isStopped = false;
  return {
    run: task => runInOrder(() => (isStopped ? undefined : task())),
    stop() {
      isStopped = true;
    },
  };
}

/**
 * Returns a thunk that runs `thunk` after all earlier work on the system's notifications. Nothing
 * that was being shown or scheduled at sign-out can therefore outlast the cancellation.
 */
export function queueNotificationTask(thunk) {
  return (dispatch, _getState, {tasks}) => {
    tasks.notifications ??= createNotificationQueue();
    return tasks.notifications.run(() => dispatch(thunk));
  };
}
