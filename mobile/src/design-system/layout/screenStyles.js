import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../tokens/spacing';

export const screenStyles = StyleSheet.create({
  fill: {flex: 1},
  column: {flexGrow: 1, width: '100%', alignSelf: 'center'},
  padded: {gap: spacing.md, paddingHorizontal: sizes.gutter, paddingTop: spacing.xs},
});
