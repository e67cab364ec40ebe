import {getLeadName} from '@sunward/domain';
import {useState} from 'react';
import {
  Avatar,
  Button,
  OptionRow,
  RowGroup,
  Sheet,
  useActionAfterClose,
} from '../../../design-system';
import {joinDetails} from '../../../utils/formatText';
import {LeadUpdateSummary} from './LeadUpdateSummary';

const MATCH_DESCRIPTIONS = {phone: 'Same phone number', email: 'Same email'};

/** Shows what an update changes, after a choice among several `matches`. Calls `onConfirm(lead)`. */
export function UpdateLeadSheet({isOpen, matches, fields, onConfirm, onClose}) {
  const {closeWithAction, handleClosed} = useActionAfterClose({onClose});
  const [chosenLeadId, setChosenLeadId] = useState(null);
  const hasChoice = matches.length > 1;
  const selectedLead = matches.find(({lead}) => !hasChoice || lead.id === chosenLeadId)?.lead;

  function renderMatch({lead, matchedField}) {
    return (
      <OptionRow
        key={lead.id}
        leading={<Avatar name={getLeadName(lead)} size={36} />}
        title={getLeadName(lead)}
        subtitle={joinDetails(MATCH_DESCRIPTIONS[matchedField], lead.company)}
        isSelected={lead === selectedLead}
        onPress={() => setChosenLeadId(lead.id)}
      />
    );
  }

  const footer = (
    <Button
      label="Save changes"
      isDisabled={!selectedLead}
      onPress={() => closeWithAction(() => onConfirm(selectedLead))}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={hasChoice ? 'Which lead is this?' : `Update ${getLeadName(selectedLead)}`}
      footer={footer}
      onClose={onClose}
      onClosed={handleClosed}>
      {hasChoice ? <RowGroup>{matches.map(renderMatch)}</RowGroup> : null}
      {selectedLead ? <LeadUpdateSummary lead={selectedLead} fields={fields} /> : null}
    </Sheet>
  );
}
