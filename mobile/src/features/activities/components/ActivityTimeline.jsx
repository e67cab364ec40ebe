import {ACTIVITY_TYPE_LABELS} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Button, Card, EmptyState, Row, TimelineItem} from '../../../design-system';
import {NotebookPenIcon} from '../../../design-system/icons';
import {selectCurrentUser} from '../../../sync/sessionSlice';
import {formatShortDateTime} from '../../../utils/formatDate';
import {formatCount, joinDetails} from '../../../utils/formatText';
import {SyncBadge} from '../../sync-status/SyncBadge';
import {selectUserName} from '../../team/teamSelectors';
import {ACTIVITY_APPEARANCE} from '../activityAppearance';
import {selectActivities} from '../activitySelectors';

const PAGE_SIZE = 20;

function ActivityItem({activity, isLast}) {
  const authorName = useSelector(state =>
    activity.byUserId === selectCurrentUser(state)?.id
      ? null
      : selectUserName(state, activity.byUserId),
  );
  return (
    <TimelineItem
      {...ACTIVITY_APPEARANCE[activity.type]}
      title={joinDetails(ACTIVITY_TYPE_LABELS[activity.type], authorName)}
      time={formatShortDateTime(activity.at)}
      description={activity.text}
      isLast={isLast}>
      <Row>
        <SyncBadge recordId={activity.id} />
      </Row>
    </TimelineItem>
  );
}

/** The activities of the lead or deal with `parentId`. `origin` is the props of a closing item. */
export function ActivityTimeline({parentId, origin}) {
  const activities = useSelector(state => selectActivities(state, parentId));
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = activities.length - visibleCount;

  return (
    <Card gap="none">
      {activities.slice(0, visibleCount).map((activity, index) => (
        <ActivityItem
          key={activity.id}
          activity={activity}
          isLast={origin ? false : index === activities.length - 1}
        />
      ))}
      {hiddenCount > 0 ? (
        <Button
          variant="text"
          label={`Show ${formatCount(Math.min(hiddenCount, PAGE_SIZE), 'earlier activity', 'earlier activities')}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
      {origin ? <TimelineItem {...origin} isLast /> : null}
      {!origin && activities.length === 0 ? (
        <EmptyState
          isCompact
          icon={NotebookPenIcon}
          title="No activity yet"
          message="Calls, emails, meetings and notes appear here."
        />
      ) : null}
    </Card>
  );
}
