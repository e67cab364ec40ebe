import {Dimensions} from 'react-native';
import {DEVICE_PROFILES} from '../../dev/preview/deviceProfiles';

/** Sizes the window as `device`, a key of DEVICE_PROFILES. Each test starts as a phone. */
export function setWindowSize(device) {
  const {width, height} = DEVICE_PROFILES[device];
  const metrics = {width, height, scale: 2, fontScale: 1};
  Dimensions.set({window: metrics, screen: metrics});
}
