import {useSelector} from 'react-redux';
import {DealDetail} from '../components/DealDetail';
import {MissingDeal} from '../components/MissingDeal';
import {selectDeal} from '../dealSelectors';

export function DealDetailScreen({route}) {
  const {dealId} = route.params;
  const deal = useSelector(state => selectDeal(state, dealId));
  return deal ? <DealDetail key={deal.id} deal={deal} /> : <MissingDeal dealId={dealId} />;
}
