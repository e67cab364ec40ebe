import {isSameDay} from 'date-fns';
import {formatDay} from '../../utils/formatDate';

/** Returns `notifications`, which are in time order, with `{id, heading}` before each local day. */
export function listNotificationItems(notifications, now) {
  return notifications.flatMap((notification, index) => {
    const {id, at} = notification;
    const startsDay =
      index === 0 || !isSameDay(new Date(at), new Date(notifications[index - 1].at));
    return startsDay
      ? [{id: `day-${id}`, heading: formatDay(at, now)}, notification]
      : [notification];
  });
}
