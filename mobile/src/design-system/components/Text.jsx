import {Text as NativeText, StyleSheet} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {typography} from '../tokens/typography';

const SECONDARY_VARIANTS = new Set(['secondary', 'caption']);

// At this multiplier the display sizes are still larger than body text at 200%.
const DISPLAY_MULTIPLIER = 1.5;
const DISPLAY_VARIANTS = new Set(['hero', 'title', 'figure']);

/** `variant` names a typography token and `color` a colour token. */
export function Text({variant = 'body', color, align, flex, style, ...textProps}) {
  const {colors} = useTheme();
  const defaultColor = SECONDARY_VARIANTS.has(variant) ? 'textSecondary' : 'textPrimary';

  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.has(variant) ? DISPLAY_MULTIPLIER : undefined}
      style={[
        styles[variant],
        styles.text,
        {color: colors[color ?? defaultColor], textAlign: align, flex},
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({...typography, text: {flexShrink: 1, minWidth: 0}});
