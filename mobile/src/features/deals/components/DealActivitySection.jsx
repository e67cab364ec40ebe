import {useState} from 'react';
import {Section} from '../../../design-system';
import {ActivityTimeline} from '../../activities/components/ActivityTimeline';
import {NewActivitySheet} from '../../activities/components/NewActivitySheet';

export function DealActivitySection({deal: {id, leadId}}) {
  const [isLogging, setIsLogging] = useState(false);

  return (
    <Section title="Activity" actionLabel="Log activity" onAction={() => setIsLogging(true)}>
      <ActivityTimeline parentId={id} />
      <NewActivitySheet
        parent={{type: 'deal', id, leadId}}
        isOpen={isLogging}
        onClose={() => setIsLogging(false)}
      />
    </Section>
  );
}
