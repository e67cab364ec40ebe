import {useSelector} from 'react-redux';
import {MissingRecord} from '../../activities/components/MissingRecord';
import {DealDetail} from '../components/DealDetail';
import {selectDeal} from '../dealSelectors';

export function DealDetailScreen({route}) {
  const {dealId} = route.params;
  const deal = useSelector(state => selectDeal(state, dealId));
  if (!deal) return <MissingRecord recordType="deal" recordId={dealId} />;
  return <DealDetail key={deal.id} deal={deal} />;
}
