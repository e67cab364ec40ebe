import {Platform} from 'react-native';
import packageManifest from '../../package.json';

// Only a debug build can lack API_URL: babel.config.js rejects a release build without it.
const DEBUG_API_URL = 'http://localhost:4000';

export function createEnvironment({apiUrl}) {
  return {
    apiUrl: (apiUrl || DEBUG_API_URL).replace(/\/+$/, ''),
    appVersion: packageManifest.version,
    platform: Platform.OS,
  };
}
