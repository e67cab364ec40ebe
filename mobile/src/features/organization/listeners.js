import {isResumeAction} from '../../sync/connectionSlice';
import {deviceValuesLoaded} from '../../sync/storedValues';
import {createRefreshEffect} from './createRefreshEffect';
import {refreshOrganization} from './organization';

export const organizationListeners = [
  {
    predicate: action => deviceValuesLoaded.match(action) || isResumeAction(action),
    effect: createRefreshEffect(refreshOrganization),
  },
];
