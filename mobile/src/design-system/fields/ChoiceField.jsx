import {StyleSheet} from 'react-native';
import {Chip} from '../components/Chip';
import {Row} from '../layout/Row';
import {spacing} from '../tokens/spacing';
import {Field} from './Field';

/** One choice among a few wrapping chips. With `isClearable`, a second press clears it. */
export function ChoiceField({
  label,
  options,
  value,
  onChange,
  isClearable = false,
  isDisabled,
  ...fieldProps
}) {
  return (
    <Field label={label} {...fieldProps}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={isSelected}
              isDisabled={isDisabled}
              onPress={() => onChange(isSelected && isClearable ? null : option.value)}
            />
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({chips: {paddingVertical: spacing.xs}});
