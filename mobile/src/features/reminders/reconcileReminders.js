import {selectHasSynced} from '../../sync/recordSelectors';
import {selectCurrentUser} from '../../sync/sessionSlice';
import {isSameValue} from '../../utils/getChangedFields';
import {queueNotificationTask} from '../notifications/notificationQueue';
import {planReminders, selectIsStaleReminder, selectLeadsByFollowUp} from './reminderPlan';

async function withdrawStaleReminders(state, localNotifications) {
  for (const notification of await localNotifications.listDelivered()) {
    if (selectIsStaleReminder(state, notification))
      await localNotifications.cancel(notification.id);
  }
}

/**
 * Brings the system's delivered and scheduled reminders in line with the cached leads, touching
 * only those that differ. With `shouldRescheduleAll` it sets the unchanged ones again too.
 */
export function reconcileReminders({shouldRescheduleAll = false} = {}) {
  return queueNotificationTask(async (_dispatch, getState, {session, adapters}) => {
    const {localNotifications} = adapters;
    const state = getState();
    // While the cache is being downloaded, an absent lead does not mean a cancelled follow-up.
    if (!session || !selectHasSynced(state)) return;

    // This also cancels a scheduled reminder with the same id, so it precedes the listing.
    await withdrawStaleReminders(state, localNotifications);
    const scheduledReminders = await localNotifications.listScheduled();
    const reminders = planReminders({
      sortedLeads: selectLeadsByFollowUp(state),
      userId: selectCurrentUser(state).id,
      scheduledReminders,
      now: new Date(),
      isExact: await localNotifications.canScheduleExactAlarms(),
    });

    // Cancelling comes first, so that the count never exceeds the system's limit.
    const plannedIds = new Set(reminders.map(({id}) => id));
    for (const {id} of scheduledReminders) {
      if (!plannedIds.has(id)) await localNotifications.cancel(id);
    }
    const scheduledById = new Map(scheduledReminders.map(reminder => [reminder.id, reminder]));
    for (const reminder of reminders) {
      if (shouldRescheduleAll || !isSameValue(reminder, scheduledById.get(reminder.id))) {
        await localNotifications.schedule(reminder);
      }
    }
  });
}
