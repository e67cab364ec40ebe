import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {renderWithDesignSystem} from '../../../test/renderWithDesignSystem';
import {PhotoPreview} from './PhotoPreview';

const FAILURE_MESSAGE = 'Photo not loaded. Tap to try again.';

test('a failed download can be retried', () => {
  const retry = jest.fn();
  renderWithDesignSystem(<PhotoPreview label="Roof" error={new Error('Offline')} retry={retry} />);

  fireEvent.press(screen.getByText(FAILURE_MESSAGE));

  expect(retry).toHaveBeenCalledTimes(1);
});

test('reports a file that cannot be displayed', () => {
  renderWithDesignSystem(<PhotoPreview label="Roof" uri="file:///evicted.jpg" />);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});
