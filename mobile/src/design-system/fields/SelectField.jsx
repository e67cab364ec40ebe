import {useState} from 'react';
import {OptionPickerSheet} from '../sheets/OptionPickerSheet';
import {PickerField} from './PickerField';

export function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  isClearable = false,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        displayText={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...fieldProps}
      />
      <OptionPickerSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
