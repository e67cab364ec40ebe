import {selectUnsentCount} from '../../sync/outboxSelectors';
import {entryAcknowledged} from '../../sync/syncActions';
import {reportsApi} from './api';

export const reportListeners = [
  {
    // The server computes a report, so it includes the device's changes only once they are sent.
    predicate: (action, state) => entryAcknowledged.match(action) && selectUnsentCount(state) === 0,
    effect: (_action, {dispatch}) => {
      dispatch(reportsApi.util.invalidateTags(['Reports']));
    },
  },
];
