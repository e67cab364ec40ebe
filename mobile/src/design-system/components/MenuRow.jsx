import {View} from 'react-native';
import {ChevronRightIcon} from '../icons';
import {Row} from '../layout/Row';
import {useLayout} from '../theme/useLayout';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {RowContent, rowStyles} from './RowContent';
import {Text} from './Text';
import {Touchable} from './Touchable';

/**
 * `trailing` is inside the pressable area. `action` is a separate control beside it. With large
 * text, `value` moves below the title.
 */
export function MenuRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  count,
  countTone = 'primary',
  trailing,
  action,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !action && !isDestructive,
  ...containerProps
}) {
  const {isLargeText} = useLayout();
  const Container = onPress ? Touchable : View;

  return (
    <Row>
      <Container onPress={onPress} style={[rowStyles.row, rowStyles.fill]} {...containerProps}>
        <RowContent
          icon={icon}
          tone={isDestructive ? 'error' : tone}
          leading={leading}
          title={title}
          titleColor={isDestructive ? 'error' : undefined}
          subtitle={subtitle}>
          {value && isLargeText ? <Text variant="secondary">{value}</Text> : null}
        </RowContent>
        {value && !isLargeText ? (
          <Text variant="secondary" align="right">
            {value}
          </Text>
        ) : null}
        {count ? <Badge label={count} tone={countTone} /> : null}
        {trailing}
        {hasChevron ? <Icon icon={ChevronRightIcon} size={18} /> : null}
      </Container>
      {action}
    </Row>
  );
}
