import {useSelector} from 'react-redux';
import {Badge} from '../../../design-system';
import {selectStaleDayCount} from '../dealSelectors';

export function StaleBadge({deal, now}) {
  const dayCount = useSelector(state => selectStaleDayCount(state, deal, now));
  return dayCount === null ? null : <Badge tone="warning" label={`Quiet ${dayCount} days`} />;
}
