import {launchApp} from '../features/auth/launchApp';
import {deliverAlerts, registerDevice} from '../features/notifications/alertDelivery';
import {reconcileReminders} from '../features/reminders/reconcileReminders';
import {sendQueuedRequests} from '../features/requests/requestOutbox';
import {selectSessionStatus} from '../sync/sessionSlice';
import {syncNow} from '../sync/syncThunks';
import {getRuntime} from './runtime';

/**
 * Sends the outbox and catches up while the app is in the background or has no UI. The system
 * suspends the app once this resolves, so it also waits for alerts and reminders.
 */
export async function runBackgroundSync(adapters) {
  const {store, launched} = getRuntime(adapters);
  await launched;
  // The process can outlive a launch that found the storage locked.
  if (selectSessionStatus(store.getState()) === 'launchFailed') await store.dispatch(launchApp());
  await Promise.all([
    store.dispatch(syncNow()),
    store.dispatch(registerDevice()),
    store.dispatch(sendQueuedRequests()),
  ]);
  await Promise.all([store.dispatch(deliverAlerts()), store.dispatch(reconcileReminders())]);
}
