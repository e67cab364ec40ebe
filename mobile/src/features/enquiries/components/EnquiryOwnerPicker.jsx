import {OptionPickerSheet} from '../../../design-system';
import {joinDetails} from '../../../utils/formatText';
import {addOwnerAvatar} from '../../team/addOwnerAvatar';
import {useOwnerOptions} from '../../team/useOwnerOptions';
import {useExistingLead} from '../useExistingLead';

/** Calls `onSelect({id, name})` with the team member who takes the lead of `enquiry`. */
export function EnquiryOwnerPicker({enquiry, isOpen, onSelect, onClose}) {
  const existingOwnerId = useExistingLead(enquiry)?.lead.ownerId;
  const options = useOwnerOptions().map(option => ({
    ...addOwnerAvatar(option),
    description: joinDetails(
      option.description,
      option.value === existingOwnerId && 'Already has this contact',
    ),
  }));

  return (
    <OptionPickerSheet
      isOpen={isOpen}
      title="Who takes this lead?"
      subtitle={`${enquiry.name} becomes their lead, with the details of this enquiry.`}
      options={options}
      onSelect={id => onSelect({id, name: options.find(option => option.value === id).label})}
      onClose={onClose}
    />
  );
}
