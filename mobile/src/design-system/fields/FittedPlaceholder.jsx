import {StyleSheet, View} from 'react-native';
import {Text} from '../components/Text';
import {sizes, spacing} from '../tokens/spacing';

/**
 * Covers an empty single-line input with its placeholder. The input's own placeholder always has
 * the size of typed text, and Android cuts it off without an ellipsis.
 */
export function FittedPlaceholder({text}) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Text color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    paddingLeft: sizes.cardPadding,
    paddingRight: spacing.sm,
    pointerEvents: 'none',
  },
});
