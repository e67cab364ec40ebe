import {fireEvent, render, screen} from '@testing-library/react-native';
import {IosDateTimePicker} from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

function renderPicker(props) {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(<IosDateTimePicker mode="date" value={new Date(2027, 0, 12)} {...callbacks} {...props} />);
  return callbacks;
}

test('confirms the selected date on Done', () => {
  const {onConfirm} = renderPicker();

  fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, new Date(2027, 0, 20));
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 20)]]);
});

test('confirms minimumDate in place of an earlier untouched value', () => {
  const {onConfirm} = renderPicker({minimumDate: new Date(2027, 0, 15)});

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 0, 15));
});

test('cancels on Cancel', () => {
  const {onCancel} = renderPicker();

  fireEvent.press(screen.getByText('Cancel'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
