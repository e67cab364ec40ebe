import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  EmptyState,
  OptionRow,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../../design-system';
import {CloudCheckIcon, GitMergeIcon} from '../../../design-system/icons';
import {listConflictingFields} from '../../../sync/conflicts';
import {resolveConflict} from '../../../sync/outboxRepairs';
import {selectOutboxEntries} from '../../../sync/outboxSlice';
import {formatCount} from '../../../utils/formatText';
import {useSaveAction} from '../../forms/useSaveAction';
import {getEntrySubject} from '../getEntrySubject';
import {RECORD_FIELDS} from '../recordFields';
import {useFieldFormatter} from '../useFieldFormatter';

function ConflictChooser({entry, onBack}) {
  const saveAction = useSaveAction();
  const formatField = useFieldFormatter(entry.recordId);
  const fields = listConflictingFields(entry);
  // A field that both sides changed has no entry here until the user chooses.
  const [sidesByName, setSidesByName] = useState(() =>
    Object.fromEntries(
      fields.filter(field => field.isLocalPreselected).map(({name}) => [name, 'local']),
    ),
  );
  const undecidedCount = fields.filter(({name}) => !(name in sidesByName)).length;

  async function handleSave() {
    const keptFieldNames = Object.keys(sidesByName).filter(name => sidesByName[name] === 'local');
    if (await saveAction(resolveConflict(entry, keptFieldNames), 'Choice saved')) onBack();
  }

  function renderOption(name, side, value, subtitle) {
    return (
      <OptionRow
        title={formatField(name, value)}
        subtitle={subtitle}
        isSelected={sidesByName[name] === side}
        onPress={() => setSidesByName({...sidesByName, [name]: side})}
      />
    );
  }

  return (
    <Screen
      title="Choose values"
      subtitle={getEntrySubject(entry)}
      width="narrow"
      onBack={onBack}
      footer={
        <>
          {undecidedCount > 0 ? (
            <Text
              variant="secondary"
              align="center">{`${formatCount(undecidedCount, 'value')} left to choose`}</Text>
          ) : null}
          <Button label="Keep these values" isDisabled={undecidedCount > 0} onPress={handleSave} />
        </>
      }>
      <Banner
        tone="warning"
        icon={GitMergeIcon}
        message="Someone else changed this record before your change arrived. Their other changes are kept."
      />
      {fields.map(({name, localValue, serverValue, isLocalPreselected}) => (
        <Section key={name} title={RECORD_FIELDS[name].label}>
          <RowGroup role="radiogroup" aria-label={RECORD_FIELDS[name].label}>
            {renderOption(name, 'local', localValue, 'Your change')}
            {renderOption(
              name,
              'server',
              serverValue,
              isLocalPreselected ? 'As it was' : 'Their change',
            )}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

export function ConflictScreen({navigation, route}) {
  const entry = useSelector(state =>
    selectOutboxEntries(state).find(({id}) => id === route.params.entryId),
  );

  if (entry?.status === 'conflict')
    return <ConflictChooser key={entry.idempotencyKey} entry={entry} onBack={navigation.goBack} />;
  return (
    <Screen title="Choose values" width="narrow" onBack={navigation.goBack}>
      <EmptyState
        icon={CloudCheckIcon}
        tone="success"
        title="Nothing left to choose"
        message="This change has been settled."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
