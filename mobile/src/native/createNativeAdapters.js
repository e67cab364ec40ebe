import {Platform} from 'react-native';
import {createPushService} from '../realtime/createPushService';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {appState} from './appState';
import {backgroundTasks} from './backgroundTasks';
import {camera} from './camera';
import {createEnvironment} from './createEnvironment';
import {createFiles} from './createFiles';
import {createNetwork} from './createNetwork';
import {createSecureStorage} from './createSecureStorage';
import {documentPicker} from './documentPicker';
import {haptics} from './haptics';
import {imageResizer} from './imageResizer';
import {IosDateTimePicker} from './IosDateTimePicker';
import {keyValueStorage} from './keyValueStorage';
import {links} from './links';
import {locale} from './locale';
import {createLocalNotifications} from './notifications/createLocalNotifications';
import {PdfView} from './PdfView';
import {share} from './share';
import {splashScreen} from './splashScreen';
import {VideoView} from './VideoView';
import {WebView} from './WebView';

/** Call once per JavaScript runtime, outside React: it registers process-wide event handlers. */
export function createNativeAdapters({apiUrl}) {
  const environment = createEnvironment({apiUrl});
  const localNotifications = createLocalNotifications();

  return {
    appState,
    backgroundTasks,
    camera,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    documentPicker,
    environment,
    files: createFiles(),
    haptics,
    imageResizer,
    keyValueStorage,
    links,
    locale,
    localNotifications,
    network: createNetwork({apiUrl: environment.apiUrl}),
    PdfView,
    pushService: createPushService({localNotifications}),
    secureStorage: createSecureStorage({keyValueStorage}),
    share,
    splashScreen,
    VideoView,
    WebView,
  };
}
