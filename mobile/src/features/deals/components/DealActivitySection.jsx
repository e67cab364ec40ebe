import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Section} from '../../../design-system';
import {logActivity} from '../../activities/activityChanges';
import {ActivitySheet} from '../../activities/components/ActivitySheet';
import {ActivityTimeline} from '../../activities/components/ActivityTimeline';

export function DealActivitySection({deal: {id, leadId}}) {
  const dispatch = useDispatch();
  const [isLogging, setIsLogging] = useState(false);

  return (
    <Section title="Activity" actionLabel="Log activity" onAction={() => setIsLogging(true)}>
      <ActivityTimeline parentId={id} />
      <ActivitySheet
        isOpen={isLogging}
        onSubmit={fields => dispatch(logActivity({type: 'deal', id, leadId}, fields))}
        onClose={() => setIsLogging(false)}
      />
    </Section>
  );
}
