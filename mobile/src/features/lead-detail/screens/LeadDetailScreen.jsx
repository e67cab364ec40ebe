import {useSelector} from 'react-redux';
import {ActivityDraftCard} from '../../activities/components/ActivityDraftCard';
import {selectLead} from '../../leads/leadSelectors';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {LeadDetail} from '../components/LeadDetail';

export function LeadDetailScreen({navigation, route}) {
  const {leadId} = route.params;
  const lead = useSelector(state => selectLead(state, leadId));
  if (!lead) {
    return (
      <RecordNotAvailable onBack={navigation.goBack}>
        <ActivityDraftCard parentId={leadId} />
      </RecordNotAvailable>
    );
  }
  return <LeadDetail key={lead.id} lead={lead} onBack={navigation.goBack} />;
}
