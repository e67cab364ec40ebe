import {useDispatch} from 'react-redux';
import {ErrorState, Screen} from '../../../design-system';
import {launchApp} from '../launchApp';

export function LaunchFailedScreen() {
  const dispatch = useDispatch();
  return (
    <Screen>
      <ErrorState
        title="Sunward could not read its saved data"
        message="Nothing has been erased. Check that this device has free storage, then try again."
        onRetry={() => dispatch(launchApp())}
      />
    </Screen>
  );
}
