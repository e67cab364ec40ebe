import {InlineIcon, Row, Text, useLayout} from '../../../design-system';
import {MinusIcon, TrendingDownIcon, TrendingUpIcon} from '../../../design-system/icons';

const APPEARANCE_BY_SIGN = {
  1: {icon: TrendingUpIcon, color: 'success', prefix: 'Up'},
  0: {icon: MinusIcon, color: 'textSecondary'},
  '-1': {icon: TrendingDownIcon, color: 'error', prefix: 'Down'},
};

/** Shows how `value` differs from `previousValue`, or nothing when either is null. */
export function ChangeIndicator({value, previousValue, formatDifference}) {
  const {isCompact} = useLayout();
  if (value === null || previousValue === null) return null;
  const difference = value - previousValue;
  const {icon, color, prefix} = APPEARANCE_BY_SIGN[Math.sign(difference)];

  return (
    <Row gap="xs">
      {isCompact ? null : <InlineIcon icon={icon} size={14} color={color} />}
      <Text variant="badge" color={color} flex={1}>
        {prefix ? `${prefix} ${formatDifference(Math.abs(difference))}` : 'No change'}
      </Text>
    </Row>
  );
}
