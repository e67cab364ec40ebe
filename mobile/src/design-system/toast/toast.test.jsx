import {act, fireEvent, screen} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {FloatingActionButton, showToast, Text} from '..';
import {renderWithDesignSystem} from '../../../test/renderWithDesignSystem';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function showUndoToast(onAction) {
  renderWithDesignSystem(<Text>Screen</Text>);
  act(() => showToast({message: 'Deleted', actionLabel: 'Undo', onAction, durationMs: 10_000}));
}

function getSnackbar() {
  return screen.root.find(node => node.type === 'View' && node.props.role === 'status');
}

test('runs the action and removes the toast', () => {
  const handleAction = jest.fn();
  showUndoToast(handleAction);

  fireEvent.press(screen.getByRole('button', {name: 'Undo'}));

  expect(handleAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('shows the toast above a floating button', () => {
  renderWithDesignSystem(<FloatingActionButton label="Add" />);

  act(() => showToast({message: 'Deleted'}));

  expect(getSnackbar()).toHaveStyle({marginBottom: 84});
});

test('shows the toast above the keyboard', () => {
  useKeyboardState.withImplementation(
    selectState => selectState({isVisible: true, height: 300}),
    () => showUndoToast(jest.fn()),
  );

  expect(getSnackbar()).toHaveStyle({marginBottom: 376});
});

test('keeps the action until durationMs has passed', () => {
  showUndoToast(jest.fn());

  act(() => jest.advanceTimersByTime(9_999));

  expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});

test('removes the action once durationMs has passed', () => {
  showUndoToast(jest.fn());

  act(() => jest.advanceTimersByTime(10_000));

  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});
