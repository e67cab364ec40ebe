import {StyleSheet} from 'react-native';
import {useTheme} from '../theme/useTheme';

/** Draws `icon`, a component from icons.js, in the colour token `color`. */
export function Icon({icon: Glyph, size = 20, color = 'textSecondary'}) {
  const {colors} = useTheme();
  return <Glyph size={size} color={colors[color]} strokeWidth={1.9} style={styles.icon} />;
}

const styles = StyleSheet.create({icon: {flexShrink: 0}});
