import {Switch, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {RowContent, rowStyles} from './RowContent';

export function SwitchRow({icon, tone, title, subtitle, value, onChange, isDisabled = false}) {
  const {colors} = useTheme();

  return (
    <View style={rowStyles.row}>
      <RowContent icon={icon} tone={tone} title={title} subtitle={subtitle} />
      <View>
        <Switch
          role="switch"
          aria-label={title}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{false: colors.outline, true: colors.primary}}
          thumbColor={colors.onHero}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </View>
  );
}
