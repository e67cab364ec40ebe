import {useSelector} from 'react-redux';
import {Card, Text} from '../../../design-system';
import {selectActivityDraftText} from '../activityDrafts';

/** Shows the unsaved activity of a record that has left the device, so that it can be copied. */
export function ActivityDraftCard({parentId}) {
  const text = useSelector(state => selectActivityDraftText(state, parentId));
  if (!text) return null;
  return (
    <Card gap="xs">
      <Text variant="secondary">Your unsaved note</Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}
