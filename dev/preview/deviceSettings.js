const DEFAULT_SETTINGS = {device: 'phone', platform: 'ios', textScale: 1, isConnected: true};

/** Returns the path of the page that runs the app with `{apiUrl, ...DEFAULT_SETTINGS}`. */
export function buildDevicePath(settings) {
  return `/device.html?${new URLSearchParams({settings: JSON.stringify(settings)})}`;
}

export function parseDeviceSettings(search) {
  return {...DEFAULT_SETTINGS, ...JSON.parse(new URLSearchParams(search).get('settings'))};
}
