import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';
import {Text} from './Text';

/** The value moves below the label when both do not fit on one line. `children` replace `value`. */
export function DetailRow({label, value, valueColor, children}) {
  return (
    <View style={styles.row}>
      <Text variant="secondary">{label}</Text>
      {children ?? (
        <Text selectable color={valueColor}>
          {value}
        </Text>
      )}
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
