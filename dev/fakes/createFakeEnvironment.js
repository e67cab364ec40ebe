export function createFakeEnvironment({apiUrl, platform = 'ios'} = {}) {
  return {apiUrl, appVersion: '1.0.0', platform};
}
