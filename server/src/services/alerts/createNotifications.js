import {findRecords} from '../sync/recordReads.js';
import {insertRecords} from '../sync/recordWrites.js';

const TOGGLES_BY_KIND = {
  new_lead: 'notifyNewLeads',
  new_enquiry: 'notifyNewLeads',
  deal_update: 'notifyDealUpdates',
};

/**
 * Writes one notification of `kind` for each active user in the map `itemsByUserId` whose toggle
 * is on. `buildContent(items)` returns its `{recordType, recordId, title, body, phone?}`.
 * An empty map costs no query.
 */
export async function createNotifications(write, {kind, itemsByUserId, buildContent}) {
  if (itemsByUserId.size === 0) return [];
  const where = {
    id: [...itemsByUserId.keys()],
    teamId: write.teamId,
    active: true,
    [TOGGLES_BY_KIND[kind]]: true,
  };
  const recipients = await findRecords('users', where, write);
  const notifications = recipients.map(({id: userId}) => ({
    userId,
    kind,
    at: write.now,
    phone: null,
    ...buildContent(itemsByUserId.get(userId)),
  }));
  return insertRecords(write, 'notifications', notifications);
}

/** Returns a map from each of `getRecipientIds(item)`, except `actor`, to that user's items. */
export function groupByRecipient(items, getRecipientIds, actor) {
  const itemsByUserId = new Map();
  for (const item of items) {
    for (const userId of new Set(getRecipientIds(item))) {
      if (userId === actor?.id) continue;
      if (!itemsByUserId.has(userId)) itemsByUserId.set(userId, []);
      itemsByUserId.get(userId).push(item);
    }
  }
  return itemsByUserId;
}
