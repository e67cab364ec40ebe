import {isAnyOf} from '@reduxjs/toolkit';
import {syncSucceeded} from '../../sync/connectionSlice';
import {outboxEdited} from '../../sync/outboxSlice';
import {sessionClosed, sessionOpened} from '../../sync/sessionSlice';
import {clearSystemNotifications, deliverAlerts, registerDevice} from './alertDelivery';

export const notificationListeners = [
  {
    matcher: isAnyOf(sessionOpened, syncSucceeded),
    effect: async (_action, {dispatch}) => {
      await dispatch(registerDevice());
      await dispatch(deliverAlerts());
    },
  },
  {
    actionCreator: outboxEdited,
    effect: (_action, {dispatch}) => dispatch(deliverAlerts()),
  },
  {
    actionCreator: sessionClosed,
    effect: (_action, {dispatch}) => dispatch(clearSystemNotifications()),
  },
];
