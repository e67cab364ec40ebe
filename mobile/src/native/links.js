import {Linking, Platform} from 'react-native';

/** iOS asks before it dials, and openURL rejects on Cancel as it does without a dialer. */
async function isCancelledCall(url) {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);
}

export const links = {
  /** Resolves with false when the user cancels, and rejects when no app handles `url`. */
  async openUrl(url) {
    try {
      // canOpenURL is false for any scheme that the manifests do not list, so it is not a guard.
      await Linking.openURL(url);
      return true;
    } catch (error) {
      if (await isCancelledCall(url)) return false;
      throw error;
    }
  },

  async openDirections(address) {
    const query = encodeURIComponent(address);
    await Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`,
    );
  },

  openSettings: () => Linking.openSettings(),
};
