import {isResumeAction} from '../../sync/connectionSlice';
import {sessionOpened} from '../../sync/sessionSlice';
import {deviceValuesLoaded} from '../../sync/storedValues';
import {refreshSolarSettings} from './solarSettings';

export const estimateListeners = [
  {
    predicate: action =>
      deviceValuesLoaded.match(action) || sessionOpened.match(action) || isResumeAction(action),
    effect: async (_action, {dispatch, extra}) => {
      if (!extra.deviceStorage) return;
      try {
        await dispatch(refreshSolarSettings());
      } catch (error) {
        // Without a connection the stored settings serve until the next resume.
        if (!error.isTransient) throw error;
      }
    },
  },
];
