import {useDispatch, useSelector} from 'react-redux';
import {selectLead} from '../../leads/leadSelectors';
import {logActivity} from '../activityChanges';
import {getActivityDraftName} from '../activityDrafts';
import {ActivitySheet} from './ActivitySheet';

/** Logs a new activity on `parent`, which is `{type, id, leadId}`. */
export function NewActivitySheet({parent, isOpen, onClose}) {
  const dispatch = useDispatch();
  const lead = useSelector(state => selectLead(state, parent.leadId));
  return (
    <ActivitySheet
      key={parent.id}
      isOpen={isOpen}
      draftName={getActivityDraftName(parent.id)}
      lead={lead}
      onSubmit={fields => dispatch(logActivity(parent, fields))}
      onClose={onClose}
    />
  );
}
