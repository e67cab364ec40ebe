import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';
import {EmailText} from './EmailText';
import {Text} from './Text';

const EMAIL_PATTERN = /^\S+@\S+$/;

/** The value moves below the label when both do not fit on one line. `children` replace `value`. */
export function DetailRow({label, value, valueColor, children}) {
  const textProps = {color: valueColor, selectable: true};
  const valueText = EMAIL_PATTERN.test(value) ? (
    <EmailText email={value} {...textProps} />
  ) : (
    <Text {...textProps}>{value}</Text>
  );

  return (
    <View style={styles.row}>
      <Text variant="secondary">{label}</Text>
      {children ?? valueText}
    </View>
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
