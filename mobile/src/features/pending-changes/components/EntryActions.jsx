import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Row} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {
  discardEntry,
  isLeadGone,
  retryEntry,
  saveAsNewLead,
  selectDependents,
} from '../../../sync/outboxRepairs';
import {formatCount} from '../../../utils/formatText';
import {useSaveAction} from '../../forms/useSaveAction';
import {DiscardButton} from './DiscardButton';
import {EntryEditButton} from './EntryEditButton';

function selectDependentCount(state, entry) {
  const {entries, uploads} = selectDependents(state, entry);
  return entries.length + uploads.length;
}

/** What the user can do about `entry` in its current state. */
export function EntryActions({entry}) {
  const navigation = useNavigation();
  const saveAction = useSaveAction();
  const dependentCount = useSelector(state => selectDependentCount(state, entry));
  const [isCopying, setIsCopying] = useState(false);
  const isConflict = entry.status === 'conflict';
  const isRecordGone = entry.error?.status === 404;
  const dependentWarning =
    dependentCount > 0
      ? ` It also discards ${formatCount(dependentCount, 'later change')} to the same record.`
      : '';

  async function handleSaveAsNewLead() {
    setIsCopying(true);
    const saved = await saveAction(saveAsNewLead(entry));
    setIsCopying(false);
    if (saved) navigation.navigate(ROUTES.leadDetail, {leadId: saved.result});
  }

  return (
    <Row wrap>
      {isConflict ? (
        <Button
          size="small"
          label="Choose values"
          onPress={() => navigation.navigate(ROUTES.conflict, {entryId: entry.id})}
        />
      ) : null}
      {isLeadGone(entry) ? (
        <Button
          size="small"
          label="Save as new lead"
          isLoading={isCopying}
          onPress={handleSaveAsNewLead}
        />
      ) : null}
      {isConflict ? null : (
        <Button
          variant="tonal"
          size="small"
          label="Retry"
          onPress={() => saveAction(retryEntry(entry))}
        />
      )}
      {isConflict || isRecordGone ? null : <EntryEditButton entry={entry} />}
      <DiscardButton
        title="Discard this change?"
        message={`This cannot be undone.${dependentWarning}`}
        onDiscard={() => saveAction(discardEntry(entry))}
      />
    </Row>
  );
}
