import notifee, {AndroidForegroundServiceType, AndroidImportance} from '@notifee/react-native';
import {Platform} from 'react-native';
import {ANDROID_DEFAULTS} from './notifeeFormat';

const CHANNEL = {
  id: 'connection',
  name: 'Background connection',
  importance: AndroidImportance.LOW,
  badge: false,
};

/** Keeps the JavaScript runtime alive in the background on Android. iOS has no equivalent. */
export function createForegroundService() {
  const isSupported = Platform.OS === 'android';
  let finishTask = null;

  if (isSupported) {
    // The service runs until this promise settles.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          finishTask = resolve;
        }),
    );
  }

  return {
    async startForegroundService({title, body}) {
      if (!isSupported) return;
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification({
        id: CHANNEL.id,
        title,
        body,
        android: {
          ...ANDROID_DEFAULTS,
          channelId: CHANNEL.id,
          asForegroundService: true,
          // Must match the service's type in AndroidManifest.xml.
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
          autoCancel: false,
          ongoing: true,
        },
      });
    },

    async stopForegroundService() {
      if (!isSupported) return;
      await notifee.stopForegroundService();
      finishTask?.();
      finishTask = null;
    },
  };
}
