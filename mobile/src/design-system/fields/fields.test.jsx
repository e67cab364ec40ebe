import {act, fireEvent, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {
  Button,
  FormChoiceField,
  FormDateField,
  FormSelectField,
  FormTextField,
  SearchField,
  TextField,
} from '..';
import {renderWithDesignSystem} from '../../../test/renderWithDesignSystem';
import {setWindowSize} from '../../../test/setWindowSize';

const OPTIONS = [
  {value: 'tin', label: 'Tin'},
  {value: 'tile', label: 'Tile'},
];

/** Renders `FieldComponent` for the form value `answer`, and returns the form. */
function renderFormField(FieldComponent, {defaultValue = null, pickedDate, ...fieldProps} = {}) {
  let form;
  function Form() {
    form = useForm({defaultValues: {answer: defaultValue}});
    return <FieldComponent control={form.control} name="answer" label="Answer" {...fieldProps} />;
  }
  function DateTimePicker({onConfirm}) {
    return <Button label="OK" onPress={() => onConfirm(pickedDate)} />;
  }
  renderWithDesignSystem(<Form />, {DateTimePicker});
  return form;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

test('reveals a password on request', () => {
  renderWithDesignSystem(<TextField label="Password" isPassword />);

  pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('clears a search', () => {
  const handleChangeText = jest.fn();
  renderWithDesignSystem(
    <SearchField placeholder="Search" value="ana" onChangeText={handleChangeText} />,
  );

  pressButton('Clear search');

  expect(handleChangeText).toHaveBeenCalledWith('');
});

test.each([
  ['', 1],
  ['ana', 0],
])('with the value "%s", a small phone shows %i fitted placeholders', (value, expectedCount) => {
  setWindowSize('small');

  renderWithDesignSystem(<SearchField placeholder="Name or phone" value={value} />);

  expect(screen.queryAllByText('Name or phone', {includeHiddenElements: true})).toHaveLength(
    expectedCount,
  );
});

test('writes typed text to the form', () => {
  const form = renderFormField(FormTextField);

  fireEvent.changeText(screen.getByLabelText('Answer'), 'Ana');

  expect(form.getValues('answer')).toBe('Ana');
});

test('shows a form value of 0', () => {
  renderFormField(FormTextField, {defaultValue: 0});

  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('0');
});

test('shows the form error of a field as an alert', () => {
  const form = renderFormField(FormTextField);

  act(() => form.setError('answer', {message: 'Add an answer'}));

  expect(screen.getByRole('alert')).toHaveTextContent('Add an answer');
});

test('calls onNext from the return key', () => {
  const handleNext = jest.fn();
  renderFormField(FormTextField, {onNext: handleNext});

  fireEvent(screen.getByLabelText('Answer'), 'submitEditing');

  expect(handleNext).toHaveBeenCalledTimes(1);
});

test('clears a clearable choice on a second press', () => {
  const form = renderFormField(FormChoiceField, {
    options: OPTIONS,
    defaultValue: 'tin',
    isClearable: true,
  });

  fireEvent.press(screen.getByRole('radio', {name: 'Tin', checked: true}));

  expect(form.getValues('answer')).toBeNull();
});

test('shows the option that is picked in the sheet', async () => {
  renderFormField(FormSelectField, {options: OPTIONS});

  pressButton('Answer, Choose');
  fireEvent.press(await screen.findByRole('radio', {name: 'Tile'}));

  expect(await screen.findByRole('button', {name: 'Answer, Tile'})).toBeOnTheScreen();
});

test.each([
  ['date', new Date(2027, 0, 12, 23, 30), '2027-01-12'],
  ['datetime', new Date('2027-01-12T08:30:00Z'), '2027-01-12T08:30:00.000Z'],
])('stores a picked %s as a string', (mode, pickedDate, expectedValue) => {
  const form = renderFormField(FormDateField, {mode, pickedDate, formatValue: String});

  pressButton('Answer, Not set');
  pressButton('OK');

  expect(form.getValues('answer')).toBe(expectedValue);
});

test('stores null for a cleared date', () => {
  const form = renderFormField(FormDateField, {
    defaultValue: '2027-01-12',
    formatValue: String,
    isClearable: true,
  });

  pressButton('Clear Answer');

  expect(form.getValues('answer')).toBeNull();
});
