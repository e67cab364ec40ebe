import {hide} from 'react-native-bootsplash';

export const splashScreen = {
  hide: () => hide({fade: true}),
};
