import {isResumeAction} from '../../sync/connectionSlice';
import {sessionOpened} from '../../sync/sessionSlice';
import {deviceValuesLoaded} from '../../sync/storedValues';
import {createRefreshEffect} from '../organization/createRefreshEffect';
import {refreshSolarSettings} from './solarSettings';

export const estimateListeners = [
  {
    predicate: action =>
      deviceValuesLoaded.match(action) || sessionOpened.match(action) || isResumeAction(action),
    effect: createRefreshEffect(refreshSolarSettings),
  },
];
