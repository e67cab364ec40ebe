import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';

/** Returns 'system', 'light' or 'dark'. */
export function selectColorScheme(state) {
  return selectStoredValue(state, 'device', 'colorScheme') ?? 'system';
}

export function saveColorScheme(colorScheme) {
  return updateStoredValue('device', 'colorScheme', () => colorScheme);
}
