import NetInfo from '@react-native-community/netinfo';

export function createNetwork({apiUrl}) {
  // By default NetInfo probes a Google address and accepts only status 204.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });

  return {
    subscribe(listener) {
      // Both fields are null while unknown, which counts as connected.
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
