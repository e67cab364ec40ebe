import {LEAD_STATUS_LABELS, LEAD_STATUSES} from '@sunward/domain';
import {toOptions} from '../forms/toOptions';

/** Returns the statuses that a user may choose. A lead becomes converted only through a deal. */
export function listStatusOptions(currentStatus) {
  return toOptions(
    LEAD_STATUS_LABELS,
    LEAD_STATUSES.filter(status => status !== 'converted' || status === currentStatus),
  );
}
