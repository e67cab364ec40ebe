import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import {createFakeAdapters} from '../../../dev/fakes/createFakeAdapters';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {createNativeAdapters} from './createNativeAdapters';
import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({types: {}}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));

const OPTIONS = {apiUrl: 'https://crm.example.com/'};

/** Returns a path such as "files.storePhoto" for each member of each adapter. */
function listMemberPaths(adapters) {
  return Object.entries(adapters).flatMap(([name, adapter]) =>
    Object.keys(adapter).map(memberName => `${name}.${memberName}`),
  );
}

test('has one adapter for each fake', () => {
  expect(Object.keys(createNativeAdapters(OPTIONS)).sort()).toEqual(
    Object.keys(createFakeAdapters(OPTIONS)).sort(),
  );
});

test('has no member that the fakes lack', () => {
  const fakePaths = listMemberPaths(createFakeAdapters(OPTIONS));

  const nativePaths = listMemberPaths(createNativeAdapters(OPTIONS));

  expect(nativePaths).toContain('files.storePhoto');
  expect(nativePaths.filter(path => !fakePaths.includes(path))).toEqual([]);
});

test.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
])('uses the date picker of %s', (platform, expectedPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeAdapters(OPTIONS).DateTimePicker).toBe(expectedPicker);
});

test('probes the configured server for reachability', () => {
  createNativeAdapters(OPTIONS);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://crm.example.com/health');
});
