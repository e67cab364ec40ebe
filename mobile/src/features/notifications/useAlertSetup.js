import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsAppActive} from '../../sync/connectionSlice';
import {selectIsSignedIn} from '../../sync/sessionSlice';
import {logError} from '../../utils/logError';
import {
  reconcileBackgroundConnection,
  selectIsBackgroundConnectionOn,
} from './backgroundConnection';
import {requestAlertPermission} from './requestAlertPermission';

/**
 * Asks for the notification permission and keeps the background connection in step with its
 * setting. Both need a visible app, so they are not store listeners, which also run headless.
 */
export function useAlertSetup() {
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isAppActive = useSelector(selectIsAppActive);
  const isConnectionOn = useSelector(selectIsBackgroundConnectionOn);

  useEffect(() => {
    if (!isSignedIn || !isAppActive) return;
    dispatch(requestAlertPermission())
      .then(() => dispatch(reconcileBackgroundConnection()))
      .catch(error => logError('set up alerts', error));
  }, [dispatch, isAppActive, isConnectionOn, isSignedIn]);
}
