import {useNavigation} from '@react-navigation/native';
import {isResponseOverdue} from '@sunward/domain';
import {MenuRow, RowGroup} from '../../design-system';
import {InboxIcon} from '../../design-system/icons';
import {ROUTES} from '../../navigation/routeNames';
import {formatCount} from '../../utils/formatText';
import {formatWaitingTime} from './formatWaitingTime';
import {useQueueSummary} from './queueQueries';

/** For managers only. Renders nothing while no enquiry is waiting. */
export function WaitingEnquiriesCard({now}) {
  const navigation = useNavigation();
  const {data: summary} = useQueueSummary();
  if (!summary?.openCount) return null;

  const {openCount, oldestOpenAt} = summary;
  return (
    <RowGroup>
      <MenuRow
        icon={InboxIcon}
        tone={isResponseOverdue(oldestOpenAt, now) ? 'warning' : 'primary'}
        title={`${formatCount(openCount, 'enquiry', 'enquiries')} waiting`}
        subtitle={`Longest wait: ${formatWaitingTime(oldestOpenAt, now)}`}
        onPress={() => navigation.navigate(ROUTES.enquiries)}
      />
    </RowGroup>
  );
}
