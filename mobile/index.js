// uuid needs crypto.getRandomValues, which Hermes lacks, so the polyfill loads first.
import 'react-native-get-random-values';
// eslint-disable-next-line import-x/no-unresolved -- react-native-dotenv inlines this module.
import {API_URL} from '@env';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import appConfig from './app.json';
import {App} from './src/app/App';
import {runBackgroundSync} from './src/app/runBackgroundSync';
import {createNativeAdapters} from './src/native/createNativeAdapters';

const adapters = createNativeAdapters({apiUrl: API_URL});

function Root() {
  return createElement(App, {adapters});
}

AppRegistry.registerComponent(appConfig.name, () => Root);
adapters.backgroundTasks.register(() => runBackgroundSync(adapters));
