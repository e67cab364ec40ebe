import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {Banner, Screen} from '../../../design-system';
import {ROUTES} from '../../../navigation/routeNames';
import {selectHasSynced} from '../../../sync/recordSelectors';
import {getActivityDraftName, selectActivityDraftText} from '../../activities/activityDrafts';
import {ActivityDraftCard} from '../../activities/components/ActivityDraftCard';
import {OrphanedNoteCard} from '../../activities/components/OrphanedNoteCard';
import {selectOrphanedNotes} from '../../activities/orphanedNotes';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {SyncBanner} from '../../sync-status/SyncBanner';

/** The screen of a deal that is not on the device, with its unsaved note if it has one. */
export function MissingDeal({dealId}) {
  const navigation = useNavigation();
  const hasNote = useSelector(
    state => selectHasSynced(state) && Boolean(selectActivityDraftText(state, dealId)),
  );
  const orphanedNote = useSelector(selectOrphanedNotes).find(
    ({draftName}) => draftName === getActivityDraftName(dealId),
  );

  if (!hasNote) return <RecordNotAvailable onBack={navigation.goBack} />;
  return (
    <Screen width="narrow" title="Unsaved note" onBack={navigation.goBack} banner={<SyncBanner />}>
      {orphanedNote ? (
        <OrphanedNoteCard
          note={orphanedNote}
          onSaved={leadId => navigation.replace(ROUTES.leadDetail, {leadId})}
        />
      ) : (
        <>
          <Banner
            tone="warning"
            title="This deal was deleted or reassigned"
            message="Copy your note to pass it on."
          />
          <ActivityDraftCard parentId={dealId} />
        </>
      )}
    </Screen>
  );
}
