import {Banner, FormSelectField, FormSwitchRow} from '../../../design-system';
import {HandshakeIcon, UserIcon} from '../../../design-system/icons';
import {addOwnerAvatar} from '../../team/addOwnerAvatar';
import {useOwnerOptions} from '../../team/useOwnerOptions';

function describeOwnerOption(option, records) {
  const isCurrentOwner = records.every(record => record.ownerId === option.value);
  return {
    ...addOwnerAvatar(option),
    ...(isCurrentOwner && {description: 'Current owner', isDisabled: true}),
  };
}

export function ReassignFields({control, type, records}) {
  const ownerOptions = useOwnerOptions();

  return (
    <>
      <FormSelectField
        control={control}
        name="ownerId"
        label="New owner"
        placeholder="Choose someone"
        options={ownerOptions.map(option => describeOwnerOption(option, records))}
      />
      {type === 'deals' ? (
        <FormSwitchRow
          control={control}
          name="shouldMoveLeads"
          icon={UserIcon}
          title={records.length === 1 ? 'Move the lead too' : 'Move their leads too'}
          subtitle="The new owner gets the contact details and the lead’s other open deals."
        />
      ) : (
        <Banner
          tone="info"
          icon={HandshakeIcon}
          title="Open deals move too"
          message="Won and lost deals stay with their owner."
        />
      )}
    </>
  );
}
