import {isResumeAction} from '../../sync/connectionSlice';
import {deviceValuesLoaded} from '../../sync/storedValues';
import {refreshOrganization} from './organization';

export const organizationListeners = [
  {
    predicate: action => deviceValuesLoaded.match(action) || isResumeAction(action),
    effect: async (_action, {dispatch, extra}) => {
      if (!extra.deviceStorage) return;
      try {
        await dispatch(refreshOrganization());
      } catch (error) {
        // Without a connection the stored settings serve until the next resume.
        if (!error.isTransient) throw error;
      }
    },
  },
];
