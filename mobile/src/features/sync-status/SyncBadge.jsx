import {useSelector} from 'react-redux';
import {Badge} from '../../design-system';
import {CircleAlertIcon, GitMergeIcon, RefreshCwIcon} from '../../design-system/icons';
import {selectSyncState} from '../../sync/outboxSelectors';

export const SYNC_STATE_BADGES = {
  pending: {label: 'Pending sync', tone: 'neutral', icon: RefreshCwIcon},
  conflict: {label: 'Conflict', tone: 'warning', icon: GitMergeIcon},
  failed: {label: 'Not sent', tone: 'error', icon: CircleAlertIcon},
};

/** Marks the record with `recordId` while it has unsent changes. */
export function SyncBadge({recordId}) {
  const badge = SYNC_STATE_BADGES[useSelector(state => selectSyncState(state, recordId))];
  return badge ? <Badge {...badge} /> : null;
}
