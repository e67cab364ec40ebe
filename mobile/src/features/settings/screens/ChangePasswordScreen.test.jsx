import {screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../../../test/renderWithProviders';
import {ChangePasswordScreen} from './ChangePasswordScreen';

test('says offline that a change needs a connection', async () => {
  await renderWithProviders(ChangePasswordScreen, {isOffline: true});

  expect(await screen.findByText('Changes here need a connection')).toBeOnTheScreen();
});
