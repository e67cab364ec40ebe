import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {DateField} from './DateField';
import {useFormPicker} from './useFormPicker';

function serializeDate(date, mode) {
  if (!date) return null;
  return mode === 'date' ? format(date, 'yyyy-MM-dd') : date.toISOString();
}

/**
 * The form holds null or a string: a local 'yyyy-MM-dd' in mode 'date', an ISO timestamp in mode
 * 'datetime'. `formatValue` receives that string and returns the text to show.
 */
export function FormDateField({control, name, mode = 'date', formatValue, ...fieldProps}) {
  const {field, errorProps} = useFormPicker({control, name});

  return (
    <DateField
      mode={mode}
      value={field.value ? parseISO(field.value) : null}
      displayText={field.value ? formatValue(field.value) : undefined}
      onChange={date => field.onChange(serializeDate(date, mode))}
      {...errorProps}
      {...fieldProps}
    />
  );
}
