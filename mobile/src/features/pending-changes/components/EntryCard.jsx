import {Stack, Text} from '../../../design-system';
import {getOperation} from '../../../sync/operations';
import {isLeadGone} from '../../../sync/outboxRepairs';
import {getEntrySubject} from '../getEntrySubject';
import {RECORD_FIELDS} from '../recordFields';
import {isEmptyValue, useFieldFormatter} from '../useFieldFormatter';
import {ChangeCard} from './ChangeCard';
import {EntryActions} from './EntryActions';

function describeProblem(entry) {
  if (entry.status === 'conflict')
    return 'Someone else changed this record before your change arrived.';
  if (entry.status === 'pending')
    return entry.serverErrorCount > 0
      ? 'The server had trouble with this change. It will be tried again.'
      : null;
  if (isLeadGone(entry)) return 'This lead was deleted or assigned to someone else.';
  if (entry.error.status === 404) return 'This record was deleted or assigned to someone else.';
  return Object.values(entry.error.fieldErrors).join('. ') || entry.error.message;
}

export function EntryCard({entry}) {
  const formatField = useFieldFormatter(entry.recordId);
  const {label, isCreate} = getOperation(entry);
  const fieldNames = Object.keys(RECORD_FIELDS).filter(
    name => name in entry.fields && !(isCreate && isEmptyValue(entry.fields[name])),
  );

  return (
    <ChangeCard
      item={entry}
      subject={getEntrySubject(entry)}
      label={label}
      problem={describeProblem(entry)}>
      {fieldNames.length > 0 ? (
        <Stack gap="xxs">
          {fieldNames.map(name => (
            <Text key={name} variant="secondary" selectable>
              {`${RECORD_FIELDS[name].label}: `}
              <Text variant="label">{formatField(name, entry.fields[name])}</Text>
            </Text>
          ))}
        </Stack>
      ) : null}
      <EntryActions entry={entry} />
    </ChangeCard>
  );
}
