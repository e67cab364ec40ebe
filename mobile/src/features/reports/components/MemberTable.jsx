import {formatConversionRate} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {
  Avatar,
  Row,
  RowGroup,
  Section,
  spacing,
  Stack,
  Text,
  useLayout,
} from '../../../design-system';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {formatInteger} from '../formatReport';

const COLUMNS = [
  {title: 'Leads', flex: 2, isOnPhone: true, format: member => formatInteger(member.leadCount)},
  {
    title: 'Conversion rate',
    shortTitle: 'Rate',
    flex: 2,
    isOnPhone: true,
    format: member => formatConversionRate(member.conversionRate),
  },
  {title: 'Won', flex: 2, isOnPhone: true, format: member => formatInteger(member.wonCount)},
  {title: 'Lost', flex: 2, format: member => formatInteger(member.lostCount)},
  {title: 'Open value', flex: 4, format: (member, formatAmount) => formatAmount(member.openValue)},
  {
    title: 'Value won',
    flex: 4,
    isOnPhone: true,
    format: (member, formatAmount) => formatAmount(member.wonValue),
  },
];
const NAME_FLEX = 5;
// The longest amount that fits its column on a phone.
const MAX_PHONE_AMOUNT_LENGTH = 11;

/** `figures` are columns with their formatted `value`. */
function MemberColumns({name, figures}) {
  const {isTablet} = useLayout();
  const details = figures.map(({title, value}) => `${title} ${value}`);

  return (
    <Row accessible aria-label={[name, ...details].join(', ')} gap="xs" style={styles.row}>
      <Row gap="md" flex={NAME_FLEX}>
        {isTablet ? <Avatar name={name} size={32} /> : null}
        <Text variant="label" flex={1} numberOfLines={2}>
          {name}
        </Text>
      </Row>
      {figures.map(({title, flex, value}) => (
        <Text key={title} variant="secondary" color="textPrimary" align="right" flex={flex}>
          {value}
        </Text>
      ))}
    </Row>
  );
}

function MemberLines({name, figures}) {
  return (
    <Stack accessible gap="xxs" style={styles.row}>
      <Text variant="bodyBold">{name}</Text>
      {figures.map(({title, value}) => (
        <Row key={title} wrap justify="space-between">
          <Text variant="secondary">{title}</Text>
          <Text variant="label">{value}</Text>
        </Row>
      ))}
    </Stack>
  );
}

function ColumnHeadings({columns}) {
  return (
    <Row aria-hidden gap="xs" style={styles.row}>
      <Text variant="caption" flex={NAME_FLEX}>
        Name
      </Text>
      {columns.map(({title, shortTitle = title, flex}) => (
        <Text key={title} variant="caption" align="right" flex={flex}>
          {shortTitle}
        </Text>
      ))}
    </Row>
  );
}

/** Each member's figures, in columns where they fit and otherwise below the name. */
export function MemberTable({members, currency}) {
  const {isTablet, isCompact, isLargeText} = useLayout();
  const {formatMoney} = useRegionalSettings();
  const formatAmount = amount => formatMoney(amount, currency);
  const hasLongAmount = members.some(
    ({wonValue}) => formatAmount(wonValue).length > MAX_PHONE_AMOUNT_LENGTH,
  );
  const hasColumns = !isLargeText && (isTablet || !(isCompact || hasLongAmount));
  const columns = COLUMNS.filter(column => isTablet || !hasColumns || column.isOnPhone);
  const MemberRow = hasColumns ? MemberColumns : MemberLines;

  return (
    <Section title="By team member">
      <RowGroup>
        {hasColumns ? <ColumnHeadings columns={columns} /> : null}
        {members.map(member => (
          <MemberRow
            key={member.userId}
            name={member.name}
            figures={columns.map(column => ({
              ...column,
              value: column.format(member, formatAmount),
            }))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
