import {StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {tones} from '../tokens/colors';
import {Icon} from './Icon';

export function IconTile({icon, tone = 'primary', size = 32}) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.31,
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
