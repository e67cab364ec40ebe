import {requestSync} from '../../sync/syncThunks';
import {enquiryQueueApi} from './api';

// Unlike changes to leads, these bypass the outbox: only the server knows which manager was first.

export function updateEnquiryStatus(enquiryId, status) {
  return dispatch =>
    dispatch(enquiryQueueApi.endpoints.updateEnquiryStatus.initiate({enquiryId, status})).unwrap();
}

export function convertEnquiry(enquiryId, ownerId) {
  return async dispatch => {
    await dispatch(
      enquiryQueueApi.endpoints.convertEnquiry.initiate({enquiryId, ownerId}),
    ).unwrap();
    dispatch(requestSync());
  };
}
