import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {isSameValue} from '../../utils/getChangedFields';

// What a visitor's device knows before it has reached the server. Signing in requires the real one.
const UNKNOWN_ORGANIZATION = {};

export function selectOrganization(state) {
  return selectStoredValue(state, 'device', 'organization') ?? UNKNOWN_ORGANIZATION;
}

/** False until the device has reached the server once. */
export function selectIsOrganizationLoaded(state) {
  return selectOrganization(state).region !== undefined;
}

/** Fetches the organisation's public settings and stores them on the device. */
export function refreshOrganization() {
  return async (dispatch, getState, {publicHttp}) => {
    const {data} = await publicHttp.get('/organization');
    if (!isSameValue(data, selectOrganization(getState()))) {
      await dispatch(updateStoredValue('device', 'organization', () => data));
    }
  };
}
