import {formatConversionRate} from '@sunward/domain';
import {StyleSheet} from 'react-native';
import {Avatar, Row, RowGroup, Section, Stack, Text, useLayout} from '../../../design-system';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {formatInteger} from '../formatReport';

const COLUMNS = [
  {title: 'Leads', flex: 2, isOnPhone: true, format: member => formatInteger(member.leadCount)},
  {
    title: 'Rate',
    fullTitle: 'Conversion rate',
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

/** Each member's figures, in columns where they fit and otherwise below the name. */
export function MemberTable({members, currency}) {
  const {isTablet, isCompact, isLargeText} = useLayout();
  const {formatMoney} = useRegionalSettings();
  const hasColumns = !isCompact && !isLargeText;
  const columns = COLUMNS.filter(column => isTablet || !hasColumns || column.isOnPhone);

  function renderMember(member) {
    const values = columns.map(({format}) =>
      format(member, amount => formatMoney(amount, currency)),
    );
    const details = columns.map(
      ({title, fullTitle = title}, index) => `${fullTitle} ${values[index]}`,
    );

    if (!hasColumns) {
      return (
        <Stack key={member.userId} accessible gap="xxs" style={styles.row}>
          <Text variant="bodyBold">{member.name}</Text>
          {columns.map(({title, fullTitle = title}, index) => (
            <Row key={title} wrap justify="space-between">
              <Text variant="secondary">{fullTitle}</Text>
              <Text variant="label">{values[index]}</Text>
            </Row>
          ))}
        </Stack>
      );
    }
    return (
      <Row
        key={member.userId}
        accessible
        aria-label={[member.name, ...details].join(', ')}
        gap="xs"
        style={styles.row}>
        <Row gap="md" flex={NAME_FLEX}>
          {isTablet ? <Avatar name={member.name} size={32} /> : null}
          <Text variant="label" flex={1} numberOfLines={2}>
            {member.name}
          </Text>
        </Row>
        {columns.map(({title, flex}, index) => (
          <Text key={title} variant="secondary" color="textPrimary" align="right" flex={flex}>
            {values[index]}
          </Text>
        ))}
      </Row>
    );
  }

  return (
    <Section title="By team member">
      <RowGroup>
        {hasColumns ? (
          <Row aria-hidden gap="xs" style={styles.row}>
            <Text variant="caption" flex={NAME_FLEX}>
              Name
            </Text>
            {columns.map(({title, flex}) => (
              <Text key={title} variant="caption" align="right" flex={flex}>
                {title}
              </Text>
            ))}
          </Row>
        ) : null}
        {members.map(renderMember)}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 12}});
