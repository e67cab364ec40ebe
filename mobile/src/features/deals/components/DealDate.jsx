import {isCloseDatePast} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {InlineIcon, Row, Text} from '../../../design-system';
import {CalendarIcon} from '../../../design-system/icons';
import {formatDate} from '../../../utils/formatDate';

/** The day on which `deal` closed, or is expected to. */
export function DealDate({deal, now}) {
  const date = deal.closedAt ?? deal.expectedCloseAt;
  const isPast = isCloseDatePast(deal, now);
  const color = isPast ? 'error' : 'textSecondary';
  const dateText = date ? formatDate(date, now) : 'No date';

  return (
    <Row gap="xs" style={styles.row}>
      <InlineIcon icon={CalendarIcon} size={14} color={color} />
      <Text variant="secondary" color={color}>
        {isPast ? `Was due ${dateText}` : dateText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({row: {flexShrink: 1}});
