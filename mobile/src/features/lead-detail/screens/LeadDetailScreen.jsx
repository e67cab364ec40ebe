import {useSelector} from 'react-redux';
import {Screen} from '../../../design-system';
import {OrphanedNoteCard} from '../../activities/components/OrphanedNoteCard';
import {selectOrphanedNotes} from '../../activities/orphanedNotes';
import {selectLead} from '../../leads/leadSelectors';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {SyncBanner} from '../../sync-status/SyncBanner';
import {LeadDetail} from '../components/LeadDetail';

export function LeadDetailScreen({navigation, route}) {
  const {leadId} = route.params;
  const lead = useSelector(state => selectLead(state, leadId));
  const orphanedNote = useSelector(selectOrphanedNotes).find(note => note.lead.id === leadId);

  if (lead) return <LeadDetail key={lead.id} lead={lead} onBack={navigation.goBack} />;
  if (!orphanedNote) return <RecordNotAvailable onBack={navigation.goBack} />;
  return (
    <Screen width="narrow" title="Unsaved note" onBack={navigation.goBack} banner={<SyncBanner />}>
      <OrphanedNoteCard
        key={orphanedNote.draftName}
        note={orphanedNote}
        onSaved={newLeadId => navigation.setParams({leadId: newLeadId})}
      />
    </Screen>
  );
}
