import {buildAlertPayload} from '../../realtime/createPushService';
import {selectHasSynced} from '../../sync/recordSelectors';
import {selectCurrentUser} from '../../sync/sessionSlice';
import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {formatCount} from '../../utils/formatText';
import {selectInstallationId} from '../auth/launchApp';
import {queueNotificationTask} from './notificationQueue';
import {selectUnreadNotifications} from './notificationSelectors';

// After a long gap, the alerts beyond this count become one summary.
const MAX_BURST_SIZE = 5;
const SUMMARY_ALERT_ID = 'alert-summary';

/** Returns `{registeredAt}`, or undefined until the session has registered. */
export function selectDeviceRegistration(state) {
  return selectStoredValue(state, 'user', 'deviceRegistration');
}

/** Registers the device once per session. Without a connection it leaves that to a later call. */
export function registerDevice() {
  return async (dispatch, getState, services) => {
    const {session, adapters} = services;
    if (!session || selectDeviceRegistration(getState())) return;
    try {
      const registration = await adapters.pushService.register({
        http: session.client.http,
        pushToken: selectInstallationId(getState()),
        platform: adapters.environment.platform,
      });
      if (services.session !== session) return;
      await dispatch(updateStoredValue('user', 'deviceRegistration', () => registration));
    } catch (error) {
      if (!error.isTransient) throw error;
    }
  };
}

/** Returns the alerts for `notifications`, which are newest first, in the order to show them. */
function listAlerts(notifications, userId) {
  const alerts = notifications.slice(0, MAX_BURST_SIZE).map(notification => ({
    id: notification.id,
    title: notification.title,
    body: notification.body,
    payload: buildAlertPayload(notification),
  }));
  if (notifications.length > MAX_BURST_SIZE) {
    alerts.push({
      id: SUMMARY_ALERT_ID,
      title: formatCount(notifications.length - MAX_BURST_SIZE, 'more notification'),
      body: 'Open Sunward to see what you missed',
      payload: {recordType: 'notification', recordId: null, userId},
    });
  }
  return alerts.reverse();
}

/**
 * Shows each unread notification since the registration once, and withdraws the alerts of those
 * that have been read, on any device. Both times come from the server's clock.
 */
export function deliverAlerts() {
  return queueNotificationTask(async (dispatch, getState, services) => {
    const {session, adapters} = services;
    const state = getState();
    const registration = selectDeviceRegistration(state);
    if (!session || !registration || !selectHasSynced(state)) return;

    const unreadNotifications = selectUnreadNotifications(state).filter(
      ({at}) => at >= registration.registeredAt,
    );
    const unreadIds = new Set(unreadNotifications.map(({id}) => id));
    const shownIds = new Set(selectStoredValue(state, 'user', 'shownAlertIds'));
    const newNotifications = unreadNotifications.filter(({id}) => !shownIds.has(id));
    const staleIds = [...shownIds].filter(id => !unreadIds.has(id));
    if (newNotifications.length === 0 && staleIds.length === 0) return;

    for (const alert of listAlerts(newNotifications, selectCurrentUser(state).id)) {
      await adapters.pushService.showAlert(alert);
    }
    if (unreadIds.size === 0) staleIds.push(SUMMARY_ALERT_ID);
    for (const id of staleIds) await adapters.localNotifications.cancel(id);
    if (services.session !== session) return;
    // Stored last, so that a failure repeats an alert, under the same id, and never loses it.
    await dispatch(updateStoredValue('user', 'shownAlertIds', () => [...unreadIds]));
  });
}

/** Removes every alert and reminder, and stops the background connection. */
export function clearSystemNotifications() {
  return queueNotificationTask(async (_dispatch, _getState, {adapters: {localNotifications}}) => {
    await localNotifications.cancelAll();
    await localNotifications.stopForegroundService();
  });
}
