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

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No dialer'));

  await expect(links.openUrl('tel:+61491570156')).rejects.toThrow('No dialer');
});
