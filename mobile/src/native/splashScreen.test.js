import {hide} from 'react-native-bootsplash';
import {splashScreen} from './splashScreen';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('fades the splash screen out', () => {
  splashScreen.hide();

  expect(hide).toHaveBeenCalledWith({fade: true});
});
