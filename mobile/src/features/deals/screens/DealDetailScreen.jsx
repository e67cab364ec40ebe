import {useSelector} from 'react-redux';
import {RecordNotAvailable} from '../../sync-status/RecordNotAvailable';
import {DealDetail} from '../components/DealDetail';
import {selectDeal} from '../dealSelectors';

export function DealDetailScreen({navigation, route}) {
  const deal = useSelector(state => selectDeal(state, route.params.dealId));
  if (!deal) return <RecordNotAvailable onBack={navigation.goBack} />;
  return <DealDetail key={deal.id} deal={deal} />;
}
