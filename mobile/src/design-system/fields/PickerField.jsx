import {StyleSheet} from 'react-native';
import {Icon} from '../components/Icon';
import {IconButton} from '../components/IconButton';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {ChevronDownIcon, XIcon} from '../icons';
import {sizes, spacing} from '../tokens/spacing';
import {Field} from './Field';
import {FieldBox} from './FieldBox';

/** A field that shows `displayText` and opens a picker when pressed. */
export function PickerField({
  label,
  error,
  icon,
  displayText,
  placeholder,
  isDisabled,
  onPress,
  onClear,
  ...fieldProps
}) {
  const canClear = Boolean(onClear && displayText) && !isDisabled;

  return (
    <Field label={label} error={error} {...fieldProps}>
      <FieldBox hasError={Boolean(error)} isDisabled={isDisabled}>
        <Touchable
          aria-label={`${label}, ${displayText || placeholder}`}
          accessibilityHint={error}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.button}>
          {icon ? <Icon icon={icon} size={18} /> : null}
          <Text flex={1} color={displayText ? 'textPrimary' : 'textSecondary'}>
            {displayText || placeholder}
          </Text>
          {canClear ? null : <Icon icon={ChevronDownIcon} size={18} />}
        </Touchable>
        {canClear ? (
          <IconButton variant="plain" icon={XIcon} label={`Clear ${label}`} onPress={onClear} />
        ) : null}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.sm,
  },
});
