const {ENV_FILE_PATH, assertReleaseApiUrl, readApiUrl} = require('./env.config');

module.exports = api => {
  if (api.env('production')) assertReleaseApiUrl(readApiUrl());

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module:react-native-dotenv', {path: ENV_FILE_PATH, allowlist: ['API_URL'], quiet: true}],
      // The worklets plugin must be the last one.
      'react-native-worklets/plugin',
    ],
  };
};
