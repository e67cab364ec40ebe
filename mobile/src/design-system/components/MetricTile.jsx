import {StyleSheet} from 'react-native';
import {Row} from '../layout/Row';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** With `icon`, the value is beside the icon and above the label. Without, the label is first. */
export function MetricTile({icon, tone, label, value, caption, children, ...cardProps}) {
  const valueText = <Text variant="figure">{value}</Text>;

  return (
    <Card
      padding={icon ? 'compact' : 'regular'}
      gap={icon ? 'sm' : 'none'}
      aria-label={cardProps.onPress ? `${label}, ${value}` : undefined}
      style={styles.tile}
      {...cardProps}>
      {icon ? (
        <Row>
          <IconTile icon={icon} tone={tone} />
          {valueText}
        </Row>
      ) : null}
      <Text variant="secondary">{label}</Text>
      {icon ? null : valueText}
      {caption ? <Text variant="secondary">{caption}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({tile: {flexGrow: 1}});
