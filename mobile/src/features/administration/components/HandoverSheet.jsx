import {ownsActiveRecords} from '@sunward/domain';
import {useState} from 'react';
import {
  Avatar,
  Banner,
  Button,
  Field,
  OptionRow,
  Sheet,
  showToast,
  Stack,
  Text,
} from '../../../design-system';
import {UsersIcon} from '../../../design-system/icons';
import {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
import {describeActiveRecords, listSuccessorOptions} from '../people';
import {useDeactivatePersonMutation, useListPeopleQuery} from '../peopleApi';

const NOBODY_OPTION = {
  value: null,
  label: 'Nobody yet',
  description: 'The team’s managers still see them',
};

function SuccessorChoices({person, successorId, onChange}) {
  const peopleQuery = useListPeopleQuery();
  if (!peopleQuery.data) return <QueryPlaceholder subject="their team" query={peopleQuery} />;
  const options = [...listSuccessorOptions(peopleQuery.data, person), NOBODY_OPTION];

  return (
    <Field label={`Who takes over ${describeActiveRecords(person)}?`}>
      <Stack gap="none" role="radiogroup">
        {options.map(({value, label, description}) => (
          <OptionRow
            key={String(value)}
            icon={value ? undefined : UsersIcon}
            tone="neutral"
            leading={<Avatar name={label} size={36} />}
            title={label}
            subtitle={description}
            isSelected={value === successorId}
            onPress={() => onChange(value)}
          />
        ))}
      </Stack>
    </Field>
  );
}

/** Deactivates `person` and hands over their records, or only the latter if they are inactive. */
export function HandoverSheet({person, isOpen, onClose}) {
  const [deactivatePerson, {isLoading, error, reset}] = useDeactivatePersonMutation();
  // Undefined until the administrator chooses; null is the choice of nobody.
  const [successorId, setSuccessorId] = useState(undefined);
  const needsChoice = ownsActiveRecords(person);
  const isChoiceMissing = needsChoice && successorId === undefined;
  const deactivateLabel = successorId ? 'Deactivate and hand over' : 'Deactivate';

  async function handleConfirm() {
    const result = await deactivatePerson({userId: person.id, successorId});
    if (result.error) return;
    onClose();
    const message = successorId ? 'Records handed over' : `${person.name} is inactive`;
    showToast({message, tone: 'success'});
  }

  function handleClosed() {
    reset();
    setSuccessorId(undefined);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={person.active ? `Deactivate ${person.name}?` : 'Hand over records'}
      isDismissible={!isLoading}
      onClose={onClose}
      onClosed={handleClosed}
      footer={
        <>
          {error ? <Banner tone="error" isCompact title={error.message} /> : null}
          <Button
            variant={person.active ? 'danger' : 'primary'}
            label={person.active ? deactivateLabel : 'Hand over'}
            isLoading={isLoading}
            isDisabled={isChoiceMissing}
            onPress={handleConfirm}
          />
          <Button variant="outline" label="Cancel" isDisabled={isLoading} onPress={onClose} />
        </>
      }>
      <Text color="textSecondary">
        {person.active ? 'They are signed out at once and cannot sign in. ' : ''}
        Won and lost deals stay in their name.
      </Text>
      {needsChoice ? (
        <SuccessorChoices person={person} successorId={successorId} onChange={setSuccessorId} />
      ) : null}
    </Sheet>
  );
}
