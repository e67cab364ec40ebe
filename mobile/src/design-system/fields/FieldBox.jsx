import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';

/** The bordered box of a text, select or date field. */
export function FieldBox({isFocused, hasError, tone, isDisabled, children}) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.box,
        tone === 'warning' && styles.warning,
        isFocused && styles.focused,
        hasError && styles.error,
        isDisabled && styles.disabled,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, radius, sizes}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  warning: {borderColor: colors.warningBorder},
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}`},
  error: {borderColor: colors.error},
  disabled: {backgroundColor: colors.neutralContainer},
}));
