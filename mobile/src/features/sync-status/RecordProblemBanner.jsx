import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Banner} from '../../design-system';
import {GitMergeIcon} from '../../design-system/icons';
import {ROUTES} from '../../navigation/routeNames';
import {selectOutboxEntries} from '../../sync/outboxSlice';

function selectProblemEntry(state, recordId) {
  return selectOutboxEntries(state).find(
    entry =>
      entry.status !== 'pending' &&
      (entry.recordId === recordId || entry.leadIds.includes(recordId)),
  );
}

/** On a record's screen, leads to its conflict or refused change, if it has one. */
export function RecordProblemBanner({recordId}) {
  const navigation = useNavigation();
  const entry = useSelector(state => selectProblemEntry(state, recordId));

  if (!entry) return null;
  if (entry.status === 'conflict') {
    return (
      <Banner
        tone="warning"
        icon={GitMergeIcon}
        title="Someone else changed this too"
        message="Choose which values to keep."
        actionLabel="Review"
        onAction={() => navigation.navigate(ROUTES.conflict, {entryId: entry.id})}
      />
    );
  }
  return (
    <Banner
      tone="error"
      title="A change was not sent"
      message={entry.error.message}
      actionLabel="Review"
      onAction={() => navigation.navigate(ROUTES.pendingChanges)}
    />
  );
}
