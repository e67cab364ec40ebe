import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useSelector, useStore} from 'react-redux';
import {useAdapters} from '../../../adapters/AdaptersContext';
import {showToast} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsAppActive} from '../../../sync/connectionSlice';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {requestSync} from '../../../sync/syncThunks';
import {alertPressed, alertPressHandled, selectPendingPress} from '../alertPressSlice';
import {selectIsRecordMissing} from '../alertRoutes';
import {useAlertActions} from '../useAlertActions';
import {useAlertSetup} from '../useAlertSetup';

/** Acts on alerts and reminders. Mount it in the navigation container, after the navigator. */
export function AlertHandler() {
  const navigation = useNavigation();
  const store = useStore();
  const {pushService} = useAdapters();
  const {openAlert, dialContact} = useAlertActions();
  const user = useSelector(selectCurrentUser);
  const pendingPress = useSelector(selectPendingPress);
  const isAppActive = useSelector(selectIsAppActive);
  useAlertSetup();

  useEffect(
    () =>
      pushService.onOpen((payload, action) => {
        // A call that began only after the sign-in form would come as a surprise.
        const isSignedIn = selectCurrentUser(store.getState()) !== null;
        store.dispatch(alertPressed({payload, action: isSignedIn ? action : 'open'}));
      }),
    [pushService, store],
  );

  useEffect(
    () =>
      pushService.onReceive(payload => {
        if (selectIsRecordMissing(store.getState(), payload)) store.dispatch(requestSync());
      }),
    [pushService, store],
  );

  const handlePress = useEffectEvent(({payload, action}) => {
    if (!user) {
      navigation.navigate(ROUTES.signIn);
      return;
    }
    // A dialer that opens before the app is in front would be covered by the app.
    if (!isAppActive) return;
    store.dispatch(alertPressHandled());
    if (payload.userId && payload.userId !== user.id) {
      showToast({message: 'That alert was for a different account', tone: 'warning'});
      return;
    }
    openAlert(payload);
    if (action === 'call') dialContact(payload);
  });

  const canOpenPress = user !== null && isAppActive;
  useEffect(() => {
    if (pendingPress) handlePress(pendingPress);
  }, [pendingPress, canOpenPress]);

  return null;
}
