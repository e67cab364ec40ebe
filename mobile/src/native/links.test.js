import {Linking, Platform} from 'react-native';
import {links} from './links';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=4%2F19%20Mill%20%26%20Co'],
  ['android', 'geo:0,0?q=4%2F19%20Mill%20%26%20Co'],
])('opens directions on %s with the address encoded', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections('4/19 Mill & Co');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('gives true for an opened URL', async () => {
  expect(await links.openUrl('tel:+61491570156')).toBe(true);
});

test('gives false when the user cancels the call prompt of iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  expect(await links.openUrl('tel:+61491570156')).toBe(false);
});

test.each(['android', 'ios'])('rejects on %s when no app handles the URL', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.canOpenURL.mockResolvedValue(false);
  Linking.openURL.mockRejectedValueOnce(new Error('No dialer'));

  await expect(links.openUrl('tel:+61491570156')).rejects.toThrow('No dialer');
});
