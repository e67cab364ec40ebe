import {useController} from 'react-hook-form';
import {Chip, ChipRow, FormTextField, Stack} from '../../../design-system';

/** A text field with a chip for each of `suggestions`, the values that are already in use. */
export function SuggestedTextField({control, name, suggestions, ...textFieldProps}) {
  const {field} = useController({control, name});

  return (
    <Stack gap="sm">
      <FormTextField control={control} name={name} {...textFieldProps} />
      {suggestions.length > 0 ? (
        <ChipRow>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipRow>
      ) : null}
    </Stack>
  );
}
