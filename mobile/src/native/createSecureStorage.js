import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const INSTALL_MARKER_KEY = 'isInstalled';

/** The iOS keychain outlives an uninstall; key-value storage does not, so it holds the marker. */
async function removePreviousInstallItems(database) {
  const values = await database.getMany([INSTALL_MARKER_KEY]);
  if (values[INSTALL_MARKER_KEY] !== null) return;

  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({service})));
  await database.setMany({[INSTALL_MARKER_KEY]: 'true'});
}

export function createSecureStorage({keyValueStorage}) {
  let installCheck = null;

  function checkInstall() {
    installCheck ??= removePreviousInstallItems(keyValueStorage.openDatabase('install')).catch(
      error => {
        // Storage is unreadable until the first unlock after a restart, so the next call retries.
        installCheck = null;
        throw error;
      },
    );
    return installCheck;
  }

  return {
    async getItem(key) {
      await checkInstall();
      const credentials = await getGenericPassword({service: key});
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await checkInstall();
      // Background sync reads the tokens while the screen is locked.
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store key "${key}"`);
    },

    async removeItem(key) {
      await checkInstall();
      await resetGenericPassword({service: key});
    },
  };
}
