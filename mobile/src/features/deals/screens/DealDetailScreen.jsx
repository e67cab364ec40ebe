import {useSelector} from 'react-redux';
import {ActivityDraftCard} from '../../activities/components/ActivityDraftCard';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {DealDetail} from '../components/DealDetail';
import {selectDeal} from '../dealSelectors';

export function DealDetailScreen({navigation, route}) {
  const {dealId} = route.params;
  const deal = useSelector(state => selectDeal(state, dealId));
  if (!deal) {
    return (
      <RecordNotAvailable onBack={navigation.goBack}>
        <ActivityDraftCard parentId={dealId} />
      </RecordNotAvailable>
    );
  }
  return <DealDetail key={deal.id} deal={deal} />;
}
