import {isAnyOf} from '@reduxjs/toolkit';
import {appStateChanged, syncFailed, syncSucceeded} from '../../sync/connectionSlice';
import {outboxEdited} from '../../sync/outboxSlice';
import {sessionOpened} from '../../sync/sessionSlice';
import {reconcileReminders} from './reconcileReminders';

export const reminderListeners = [
  {
    // A force stop on Android removes the alarms but not the app's record of them.
    actionCreator: sessionOpened,
    effect: (_action, {dispatch}) => dispatch(reconcileReminders({shouldRescheduleAll: true})),
  },
  {
    // A sync that fails may already have applied some pages.
    matcher: isAnyOf(outboxEdited, syncSucceeded, syncFailed, appStateChanged),
    effect: (_action, {dispatch}) => dispatch(reconcileReminders()),
  },
];
