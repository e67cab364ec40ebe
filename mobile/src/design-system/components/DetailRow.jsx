import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';
import {EmailText} from './EmailText';
import {Text} from './Text';
import {Touchable} from './Touchable';

const EMAIL_PATTERN = /^\S+@\S+$/;

/** The value moves below the label when both do not fit on one line. `children` replace `value`. */
export function DetailRow({label, value, valueColor, onPress, children}) {
  const Container = onPress ? Touchable : View;
  const textProps = {
    color: valueColor ?? (onPress ? 'primary' : 'textPrimary'),
    selectable: !onPress,
  };
  const valueText = EMAIL_PATTERN.test(value) ? (
    <EmailText email={value} {...textProps} />
  ) : (
    <Text {...textProps}>{value}</Text>
  );

  return (
    <Container onPress={onPress} style={styles.row}>
      <Text variant="secondary">{label}</Text>
      {children ?? valueText}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
});
