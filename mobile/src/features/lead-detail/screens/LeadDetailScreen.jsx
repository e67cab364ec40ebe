import {useSelector} from 'react-redux';
import {MissingRecord} from '../../activities/components/MissingRecord';
import {selectLead} from '../../leads/leadSelectors';
import {LeadDetail} from '../components/LeadDetail';

export function LeadDetailScreen({navigation, route}) {
  const {leadId} = route.params;
  const lead = useSelector(state => selectLead(state, leadId));
  if (!lead) return <MissingRecord recordType="lead" recordId={leadId} />;
  return <LeadDetail key={lead.id} lead={lead} onBack={navigation.goBack} />;
}
