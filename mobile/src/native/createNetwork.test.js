import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from './createNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const apiUrl = 'https://crm.example.com';

test('probes the health route of our server and accepts status 200', async () => {
  createNetwork({apiUrl});
  const [{reachabilityUrl, reachabilityTest}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityUrl).toBe('https://crm.example.com/health');
  expect(await reachabilityTest({status: 200})).toBe(true);
});

test.each([
  [{isConnected: true, isInternetReachable: true}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  createNetwork({apiUrl}).subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
