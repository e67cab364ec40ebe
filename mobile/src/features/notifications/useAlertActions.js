import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {ROUTES} from '../../navigation/routeNames';
import {isSameValue} from '../../utils/getChangedFields';
import {logError} from '../../utils/logError';
import {useContactActions} from '../contact/useContactActions';
import {getRecordRoute, selectIsRecordMissing} from './alertRoutes';
import {markNotificationRead} from './notificationChanges';

/** `navigate` would replace the record of an open screen with `name`, and discard its input. */
function openRecordScreen(navigation, name, params) {
  const currentRoute = navigation.getState()?.routes.at(-1);
  const isOtherRecordOpen =
    currentRoute?.name === name && !isSameValue(currentRoute.params, params);
  if (isOtherRecordOpen) navigation.dispatch(StackActions.push(name, params));
  else navigation.navigate(name, params);
}

/** Returns what a user can do with the payload of an alert. Opening also marks it as read. */
export function useAlertActions() {
  const navigation = useNavigation();
  const store = useStore();
  const {callPhone} = useContactActions();

  return useMemo(() => {
    function markAsRead({notificationId}) {
      if (!notificationId) return;
      store
        .dispatch(markNotificationRead(notificationId))
        .catch(error => logError('mark a notification as read', error));
    }

    function openAlert(payload) {
      const {recordType, recordId} = payload;
      markAsRead(payload);
      if (selectIsRecordMissing(store.getState(), payload)) {
        openRecordScreen(navigation, ROUTES.alertRecord, {recordType, recordId});
      } else if (recordId) {
        openRecordScreen(navigation, ...getRecordRoute(payload));
      } else {
        navigation.navigate(...getRecordRoute(payload));
      }
    }

    function dialContact({phone, recordType, recordId}) {
      callPhone(phone, recordType === 'lead' ? recordId : undefined);
    }

    return {markAsRead, openAlert, dialContact};
  }, [callPhone, navigation, store]);
}
