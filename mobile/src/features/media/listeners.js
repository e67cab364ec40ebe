import {sessionClosed} from '../../sync/sessionSlice';

export const mediaListeners = [
  {
    actionCreator: sessionClosed,
    effect: (_action, {extra}) => extra.adapters.files.clearDownloads('private'),
  },
];
