import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Banner, Card, Screen, Text} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {selectHasSynced} from '../../../sync/recordSelectors';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {getActivityDraftName, selectActivityDraftText} from '../activityDrafts';
import {selectOrphanedNotes} from '../orphanedNotes';
import {OrphanedNoteCard} from './OrphanedNoteCard';

/**
 * The screen of a lead or deal that is not on the device, with its unsaved note if it has one. A
 * note that cannot be saved on a new lead is shown for copying.
 */
export function MissingRecord({recordType, recordId}) {
  const navigation = useNavigation();
  const hasSynced = useSelector(selectHasSynced);
  const draftText = useSelector(state => selectActivityDraftText(state, recordId));
  const orphanedNote = useSelector(selectOrphanedNotes).find(
    ({draftName, lead}) => lead.id === recordId || draftName === getActivityDraftName(recordId),
  );

  if (!hasSynced || !(orphanedNote || draftText)) {
    return <RecordNotAvailable onBack={navigation.goBack} />;
  }
  return (
    <Screen width="narrow" title="Unsaved note" onBack={navigation.goBack} banner={<SyncBanner />}>
      {orphanedNote ? (
        <OrphanedNoteCard
          key={orphanedNote.draftName}
          note={orphanedNote}
          onSaved={leadId => navigation.replace(ROUTES.leadDetail, {leadId})}
        />
      ) : (
        <Card>
          <Banner
            tone="warning"
            title={`This ${recordType} was deleted or reassigned`}
            message="Copy your note to pass it on."
          />
          <Text variant="secondary">Your unsaved note</Text>
          <Text selectable>{draftText}</Text>
        </Card>
      )}
    </Screen>
  );
}
