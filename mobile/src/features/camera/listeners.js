import {sessionOpened} from '../../sync/sessionSlice';
import {removeAbandonedPhotos} from './capturedPhotos';

export const cameraListeners = [
  {
    actionCreator: sessionOpened,
    effect: (_action, {dispatch}) => dispatch(removeAbandonedPhotos()),
  },
];
