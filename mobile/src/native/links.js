import {Linking, Platform} from 'react-native';

export const links = {
  // canOpenURL is false for any scheme that the manifests do not list, so it is not consulted.
  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openDirections(address) {
    const query = encodeURIComponent(address);
    await Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`,
    );
  },

  openSettings: () => Linking.openSettings(),
};
