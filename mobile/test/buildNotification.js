import {randomUUID} from 'node:crypto';
import {buildUser} from './builders';

/** Returns an unread notification of the default user, for `lead` if given. */
export function buildNotification({lead, ...fields} = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    userId: buildUser().id,
    kind: 'new_lead',
    recordType: 'lead',
    recordId: lead?.id ?? null,
    title: 'New lead: Tom Whelan',
    body: 'Assigned to you by Daniel Reyes',
    phone: lead?.phone ?? null,
    read: false,
    at: now,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}
