import {ScrollView, StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';

/** Scrolls its chips from edge to edge of a parent that has the standard gutters. */
export function ChipRow({children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

// The vertical padding keeps the chips' hit slop inside the scroll view, which clips touches.
const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -sizes.gutter,
    marginVertical: -spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs},
});
