import {queryRows, runTransaction} from '../../database/queries.js';
import {runTeamWrites} from '../sync/teamWrite.js';
import {createNotifications, groupByRecipient} from './createNotifications.js';

const TITLES_BY_KIND = {enquiry: 'New enquiry', quote: 'Quote request'};

/**
 * Runs `callback({transaction, writes})` in one transaction that locks every team with an active
 * manager. Store the enquiry with `transaction`, then pass `writes` to `notifyNewEnquiry`.
 */
export async function runManagerTeamWrites(callback) {
  const teams = await queryRows(
    `SELECT DISTINCT team_id AS id FROM users WHERE role = 'manager' AND active`,
  );
  if (teams.length === 0) return runTransaction(transaction => callback({transaction, writes: []}));
  return runTeamWrites(
    teams.map(team => team.id),
    writesByTeamId => {
      const writes = Object.values(writesByTeamId);
      return callback({transaction: writes[0].transaction, writes});
    },
  );
}

/** Alerts the managers of each team in the array `writes` to a visitor's `enquiry`. */
export async function notifyNewEnquiry(writes, {enquiry}) {
  const content = {
    recordType: 'enquiry',
    recordId: enquiry.id,
    title: `${TITLES_BY_KIND[enquiry.kind]}: ${enquiry.name}`,
    body: `${enquiry.reference} is waiting in the enquiry queue`,
    phone: enquiry.phone ?? null,
  };
  for (const write of writes) {
    await createNotifications(write, {
      kind: 'new_enquiry',
      itemsByUserId: groupByRecipient([enquiry], () => write.managerIds),
      buildContent: () => content,
    });
  }
}
