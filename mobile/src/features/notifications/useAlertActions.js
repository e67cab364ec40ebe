import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {ROUTES} from '../../navigation/routeNames';
import {logError} from '../../utils/logError';
import {useContactActions} from '../contact/useContactActions';
import {getRecordRoute, selectIsRecordMissing} from './alertRoutes';
import {markNotificationRead} from './notificationChanges';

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
        navigation.navigate(ROUTES.alertRecord, {recordType, recordId});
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
