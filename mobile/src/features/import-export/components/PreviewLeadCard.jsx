import {LEAD_STATUS_LABELS} from '@sunward/domain';
import {Avatar, Row, Stack, Text, useLayout} from '../../../design-system';
import {formatDate, formatDateTime} from '../../../utils/formatDate';
import {formatSystemSize, joinDetails} from '../../../utils/formatText';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {GridCard} from './GridCard';
import {RowHeading} from './RowHeading';

export function PreviewLeadCard({row: {rowNumber, name, lead}}) {
  const {isLargeText} = useLayout();
  const {formatPhone} = useRegionalSettings();
  const lines = [
    joinDetails(lead.company, formatSystemSize(lead.systemSizeKw), LEAD_STATUS_LABELS[lead.status]),
    lead.phone && formatPhone(lead.phone),
    lead.email,
    joinDetails(lead.address, lead.postcode),
    joinDetails(
      lead.nextFollowUpAt && `Follow up ${formatDateTime(lead.nextFollowUpAt)}`,
      lead.createdAt && `Created ${formatDate(lead.createdAt)}`,
    ),
    lead.notes,
  ].filter(Boolean);

  return (
    <GridCard>
      <Row gap="md" align="flex-start">
        {isLargeText ? null : <Avatar name={name} size={40} />}
        <Stack gap="xxs" flex={1}>
          <RowHeading name={name} rowNumber={rowNumber} tone="neutral" />
          {lines.map((line, index) => (
            <Text key={index} variant="secondary" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
    </GridCard>
  );
}
