import Share from 'react-native-share';

export const share = {
  /** Resolves to false when the user closes the share sheet without choosing a target. */
  async shareFile({uri, type, title}) {
    const {success} = await Share.open({
      url: uri,
      type,
      title,
      subject: title,
      failOnCancel: false,
    });
    return success;
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
};
