import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useAdapters} from '../../adapters/AdaptersContext';
import {CalendarClockIcon, CalendarIcon} from '../icons';
import {PickerField} from './PickerField';

/** `value` is a Date or null. The picker of an empty field starts at `initialDate`, or now. */
export function DateField({
  mode = 'date',
  value,
  onChange,
  initialDate,
  minimumDate,
  placeholder = 'Not set',
  isClearable = false,
  ...fieldProps
}) {
  const {DateTimePicker} = useAdapters();
  const [pickerDate, setPickerDate] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    setPickerDate(value ?? initialDate ?? new Date());
  }

  function handleConfirm(date) {
    setPickerDate(null);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon={mode === 'date' ? CalendarIcon : CalendarClockIcon}
        placeholder={placeholder}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      {pickerDate ? (
        <DateTimePicker
          mode={mode}
          value={pickerDate}
          minimumDate={minimumDate}
          onConfirm={handleConfirm}
          onCancel={() => setPickerDate(null)}
        />
      ) : null}
    </>
  );
}
