import {isResumeAction} from '../../sync/connectionSlice';
import {deviceValuesLoaded} from '../../sync/storedValues';
import {sendQueuedRequests} from './requestOutbox';

export const requestListeners = [
  {
    predicate: action => deviceValuesLoaded.match(action) || isResumeAction(action),
    effect: (_action, {dispatch}) => dispatch(sendQueuedRequests()),
  },
];
