import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext, useState} from 'react';
import {TextInput, View} from 'react-native';
import {Icon} from '../components/Icon';
import {IconButton} from '../components/IconButton';
import {Text} from '../components/Text';
import {EyeIcon, EyeOffIcon} from '../icons';
import {InsideSheetContext} from '../sheets/sheetContexts';
import {createThemedStyles} from '../theme/createThemedStyles';
import {useLayout} from '../theme/useLayout';
import {useTheme} from '../theme/useTheme';
import {Field} from './Field';
import {FieldBox} from './FieldBox';
import {FittedPlaceholder} from './FittedPlaceholder';

const PASSWORD_PROPS = {autoCapitalize: 'none', autoCorrect: false};

/** Other props, including `ref`, go to the text input. */
export function TextField({
  label,
  labelAccessory,
  error,
  hint,
  flex,
  containerRef,
  icon,
  prefix,
  suffix,
  trailing,
  tone,
  isPassword = false,
  isDisabled = false,
  multiline = false,
  value,
  placeholder,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const {isCompact, isLargeText} = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet moves above the keyboard only for its own text input.
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const shouldFitPlaceholder = Boolean(placeholder) && !multiline && (isCompact || isLargeText);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      labelAccessory={labelAccessory}
      error={error}
      hint={hint}
      flex={flex}
      containerRef={containerRef}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)} tone={tone} isDisabled={isDisabled}>
        {icon ? (
          <View style={styles.leading}>
            <Icon icon={icon} size={18} />
          </View>
        ) : null}
        {prefix ? (
          <Text color="textSecondary" style={styles.leading}>
            {prefix}
          </Text>
        ) : null}
        <View style={styles.inputArea}>
          <Input
            aria-label={label}
            accessibilityHint={error ?? hint}
            editable={!isDisabled}
            multiline={multiline}
            secureTextEntry={isPassword ? !isRevealed : false}
            value={value}
            placeholder={placeholder}
            placeholderTextColor={shouldFitPlaceholder ? colors.transparent : colors.textSecondary}
            cursorColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[styles.input, multiline && styles.multiline]}
            {...(isPassword ? PASSWORD_PROPS : null)}
            {...inputProps}
          />
          {shouldFitPlaceholder && !value ? <FittedPlaceholder text={placeholder} /> : null}
        </View>
        {suffix ? (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {isPassword ? (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOffIcon : EyeIcon}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const useStyles = createThemedStyles(({colors, sizes, spacing, typography}) => ({
  inputArea: {flex: 1, alignSelf: 'stretch', flexDirection: 'row'},
  // A line height would push single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 96, maxHeight: 220, paddingTop: spacing.md, textAlignVertical: 'top'},
  leading: {flexShrink: 0, marginLeft: sizes.cardPadding, marginRight: -spacing.xs},
  suffix: {flexShrink: 0, marginRight: sizes.cardPadding},
}));
