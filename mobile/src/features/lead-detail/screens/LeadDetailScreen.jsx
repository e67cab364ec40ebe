import {useSelector} from 'react-redux';
import {selectLead} from '../../leads/leadSelectors';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {LeadDetail} from '../components/LeadDetail';

export function LeadDetailScreen({navigation, route}) {
  const lead = useSelector(state => selectLead(state, route.params.leadId));
  if (!lead) return <RecordNotAvailable onBack={navigation.goBack} />;
  return <LeadDetail key={lead.id} lead={lead} onBack={navigation.goBack} />;
}
