import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));

beforeEach(() => jest.clearAllMocks());

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const selectValue = date => act(() => getOpenDialog().onValueChange({}, date));

function renderPicker(props) {
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  render(<AndroidDateTimePicker value={new Date(2027, 0, 12, 9)} {...callbacks} {...props} />);
  return callbacks;
}

test('confirms a date after one dialog', () => {
  const {onConfirm} = renderPicker({mode: 'date'});

  selectValue(new Date(2027, 0, 20, 9));

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 20, 9)]]);
});

test('asks for the time of the selected day in datetime mode', () => {
  renderPicker({mode: 'datetime'});

  selectValue(new Date(2027, 0, 20, 9));

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: new Date(2027, 0, 20, 9),
    is24Hour: true,
  });
});

test('raises a time before minimumDate to minimumDate', () => {
  const {onConfirm} = renderPicker({mode: 'datetime', minimumDate: new Date(2027, 0, 12, 8)});

  selectValue(new Date(2027, 0, 12, 9));
  selectValue(new Date(2027, 0, 12, 6));

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 12, 8)]]);
});

test('cancels when the time dialog is dismissed', () => {
  const {onCancel} = renderPicker({mode: 'datetime'});
  selectValue(new Date(2027, 0, 20, 9));

  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('closes the open dialog on unmount', () => {
  renderPicker({mode: 'date'});

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
