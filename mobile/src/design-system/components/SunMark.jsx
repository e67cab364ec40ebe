import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../theme/useTheme';

/** `size` is the diameter of the outer ring. The rings are visible on dark backgrounds only. */
export function SunMark({size = 168, style}) {
  const {colors} = useTheme();

  return (
    <View style={style}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.onHero} fillOpacity={0.07} />
        <Circle cx={50} cy={50} r={35} fill={colors.onHero} fillOpacity={0.09} />
        <Circle cx={50} cy={50} r={20} fill={colors.accent} />
      </Svg>
    </View>
  );
}
