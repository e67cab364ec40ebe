import {addLocalRecord, buildCreatedRecord} from './localChanges';
import {buildCreateRequest} from './requests';

export const activityOperations = {
  createActivity: {
    recordType: 'activities',
    label: 'Activity logged',
    isCreate: true,
    buildRequest: entry => buildCreateRequest('/activities', entry),
    getLocalChanges: entry => [
      addLocalRecord('activities', buildCreatedRecord(entry, {text: '', byUserId: entry.userId})),
    ],
  },
};
