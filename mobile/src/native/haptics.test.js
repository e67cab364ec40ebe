import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('plays %s as %s', (kind, expectedType) => {
  haptics.trigger(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
