import {createFakeAppState} from './createFakeAppState.js';
import {createFakeEnvironment} from './createFakeEnvironment.js';
import {createFakeHaptics} from './createFakeHaptics.js';
import {createFakeKeyValueStorage} from './createFakeKeyValueStorage.js';
import {createFakeLinks} from './createFakeLinks.js';
import {createFakeLocale} from './createFakeLocale.js';
import {createFakeNetwork} from './createFakeNetwork.js';
import {createFakeSecureStorage} from './createFakeSecureStorage.js';
import {createFakeSplashScreen} from './createFakeSplashScreen.js';

/** Returns the fakes that import nothing from React Native, so they also run in plain Node. */
export function createFakeCoreAdapters({apiUrl, platform, isConnected, openBackingDatabase} = {}) {
  return {
    environment: createFakeEnvironment({apiUrl, platform}),
    locale: createFakeLocale(),
    secureStorage: createFakeSecureStorage({openBackingDatabase}),
    keyValueStorage: createFakeKeyValueStorage({openBackingDatabase}),
    network: createFakeNetwork({isConnected}),
    appState: createFakeAppState(),
    links: createFakeLinks(),
    haptics: createFakeHaptics(),
    splashScreen: createFakeSplashScreen(),
  };
}
