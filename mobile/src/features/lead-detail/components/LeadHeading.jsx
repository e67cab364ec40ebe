import {getLeadName, LEAD_STATUS_LABELS} from '@sunward/domain';
import {useState} from 'react';
import {Avatar, OptionPickerSheet, Row, Stack, Text, useLayout} from '../../../design-system';
import {ChevronDownIcon} from '../../../design-system/icons';
import {useSaveAction} from '../../forms/useSaveAction';
import {LeadStatusBadge} from '../../leads/components/LeadStatusBadge';
import {updateLead} from '../../leads/leadChanges';
import {listStatusOptions} from '../../leads/leadStatusOptions';
import {SyncBadge} from '../../sync-status/SyncBadge';

const LONG_NAME_LENGTH = 20;
const MAX_NAME_MULTIPLIER = 1.6;

export function LeadHeading({lead}) {
  const saveAction = useSaveAction();
  const {isLargeText} = useLayout();
  const [isPickingStatus, setIsPickingStatus] = useState(false);
  const name = getLeadName(lead);

  return (
    <Row gap="md" align="flex-start">
      {isLargeText ? null : <Avatar name={name} size={60} />}
      <Stack gap="xxs" flex={1}>
        <Text
          variant={name.length > LONG_NAME_LENGTH ? 'titleSmall' : 'title'}
          role="heading"
          maxFontSizeMultiplier={MAX_NAME_MULTIPLIER}
          selectable>
          {name}
        </Text>
        <Row wrap>
          {lead.company ? <Text variant="secondary">{lead.company}</Text> : null}
          <LeadStatusBadge
            status={lead.status}
            trailingIcon={ChevronDownIcon}
            aria-label={`Status, ${LEAD_STATUS_LABELS[lead.status]}`}
            onPress={() => setIsPickingStatus(true)}
          />
          <SyncBadge recordId={lead.id} />
        </Row>
      </Stack>
      <OptionPickerSheet
        isOpen={isPickingStatus}
        title="Status"
        options={listStatusOptions(lead.status)}
        value={lead.status}
        onSelect={status => saveAction(updateLead(lead, {status}))}
        onClose={() => setIsPickingStatus(false)}
      />
    </Row>
  );
}
