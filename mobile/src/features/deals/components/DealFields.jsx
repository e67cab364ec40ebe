import {isCloseDatePast, isClosedStage} from '@sunward/domain';
import {useSelector} from 'react-redux';
import {DetailRow, RowGroup} from '../../../design-system';
import {selectIsManager} from '../../../sync/sessionSlice';
import {formatDate} from '../../../utils/formatDate';
import {joinDetails} from '../../../utils/formatText';
import {selectUserName} from '../../team/teamSelectors';

export function DealFields({deal, now}) {
  const ownerName = useSelector(state =>
    selectIsManager(state) ? selectUserName(state, deal.ownerId) : null,
  );
  const isPast = isCloseDatePast(deal, now);
  const closeDate = deal.expectedCloseAt ? formatDate(deal.expectedCloseAt, now) : 'Not set';

  return (
    <RowGroup>
      {deal.lostReason ? <DetailRow label="Lost reason" value={deal.lostReason} /> : null}
      <DetailRow
        label={isClosedStage(deal.stage) ? 'Was expected to close' : 'Expected close'}
        value={joinDetails(closeDate, isPast && 'Past')}
        valueColor={isPast ? 'error' : undefined}
      />
      <DetailRow label="Probability" value={`${deal.probability}%`} />
      {ownerName ? <DetailRow label="Owner" value={ownerName} /> : null}
    </RowGroup>
  );
}
