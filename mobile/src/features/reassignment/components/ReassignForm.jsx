import {reassignmentChoiceSchema} from '@sunward/domain';
import {useDispatch} from 'react-redux';
import {
  Avatar,
  Banner,
  Button,
  FormSelectField,
  FormSwitchRow,
  showToast,
} from '../../../design-system';
import {HandshakeIcon, UserIcon} from '../../../design-system/icons';
import {formatCount} from '../../../utils/formatText';
import {SubmitError} from '../../forms/SubmitError';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {useOwnerOptions} from '../../team/useOwnerOptions';
import {RECORD_KINDS} from '../recordKinds';

function describeOwnerOption(option, records) {
  const isCurrentOwner = records.every(record => record.ownerId === option.value);
  return {
    ...option,
    leading: <Avatar name={option.label} size={36} />,
    ...(isCurrentOwner && {description: 'Current owner', isDisabled: true}),
  };
}

export function ReassignForm({type, records, onSaved}) {
  const dispatch = useDispatch();
  const ownerOptions = useOwnerOptions();
  const {noun, reassignRecords} = RECORD_KINDS[type];

  async function saveReassignment(choices) {
    await dispatch(reassignRecords(records, choices));
    const owner = ownerOptions.find(({value}) => value === choices.ownerId);
    showToast({
      message: `${formatCount(records.length, noun)} reassigned to ${owner?.label ?? 'the new owner'}`,
      tone: 'success',
    });
  }

  const form = useValidatedForm({
    schema: reassignmentChoiceSchema,
    defaultValues: {ownerId: null, shouldMoveLeads: true},
    onSubmit: saveReassignment,
    onSaved,
  });

  return (
    <>
      <SubmitError form={form} />
      <FormSelectField
        control={form.control}
        name="ownerId"
        label="New owner"
        placeholder="Choose a team member"
        options={ownerOptions.map(option => describeOwnerOption(option, records))}
      />
      {type === 'deals' ? (
        <FormSwitchRow
          control={form.control}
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
      <Button label="Reassign" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
