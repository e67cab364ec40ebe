import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {isSameValue} from '../../utils/getChangedFields';

/** Returns the stored settings, or undefined before the device has fetched them. */
export function selectSolarSettings(state) {
  return selectStoredValue(state, 'device', 'solarSettings');
}

export function selectHasSolarRegion(state) {
  return selectSolarSettings(state)?.regions.length > 0;
}

/** Returns the region last chosen on this device, or the first if that one no longer exists. */
export function selectDefaultRegion(state) {
  const {regions} = selectSolarSettings(state);
  const regionName = selectStoredValue(state, 'device', 'solarRegionName');
  return regions.find(({name}) => name === regionName) ?? regions[0];
}

export function storeDefaultRegion(regionName) {
  return updateStoredValue('device', 'solarRegionName', () => regionName);
}

function storeSolarSettings(settings) {
  return updateStoredValue('device', 'solarSettings', () => settings);
}

/** Fetches the public solar settings and stores them on the device. */
export function refreshSolarSettings() {
  return async (dispatch, getState, {publicHttp}) => {
    const {data} = await publicHttp.get('/solar-settings');
    if (!isSameValue(data, selectSolarSettings(getState()))) {
      await dispatch(storeSolarSettings(data));
    }
  };
}

/** Replaces the settings on the server. After a 409 the device holds the other person's. */
export function saveSolarSettings(settings) {
  return async (dispatch, _getState, {session}) => {
    try {
      const {data} = await session.client.http.put('/solar-settings', settings);
      await dispatch(storeSolarSettings(data));
    } catch (error) {
      if (error.currentRecord) await dispatch(storeSolarSettings(error.currentRecord));
      throw error;
    }
  };
}
