import {View} from 'react-native';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {createThemedStyles} from '../theme/createThemedStyles';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** Items need a parent without a gap, so that their connectors meet. */
export function TimelineItem({icon, tone, title, time, description, isLast = false, children}) {
  const styles = useStyles();

  return (
    <Row gap="md" align="stretch">
      <Stack gap="none" align="center">
        <IconTile icon={icon} tone={tone} />
        {isLast ? null : <View style={styles.connector} />}
      </Stack>
      <Stack gap="none" flex={1} style={isLast ? null : styles.spaced}>
        <Row wrap justify="space-between" gap="none" style={styles.heading}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption">{time}</Text>
        </Row>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(({colors, spacing}) => ({
  connector: {flex: 1, width: 2, backgroundColor: colors.border},
  heading: {columnGap: spacing.sm},
  spaced: {paddingBottom: spacing.lg},
}));
