import {useDispatch} from 'react-redux';
import {logActivity} from '../activityChanges';
import {getActivityDraftName} from '../activityDrafts';
import {ActivitySheet} from './ActivitySheet';

/** Logs a new activity on `parent`, which is `{type, id, leadId}`. */
export function NewActivitySheet({parent, isOpen, onClose}) {
  const dispatch = useDispatch();
  return (
    <ActivitySheet
      key={parent.id}
      isOpen={isOpen}
      title="Log activity"
      draftName={getActivityDraftName(parent.id)}
      onSubmit={fields => dispatch(logActivity(parent, fields))}
      onClose={onClose}
    />
  );
}
