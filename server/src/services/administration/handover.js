import {
  canSucceedUser,
  FieldValidationError,
  MISSING_SUCCESSOR_MESSAGE,
  OPEN_DEAL_STAGES,
} from '@sunward/domain';
import {notifyDealsChanged, notifyLeadsAssigned} from '../alerts/index.js';
import {changeOwner} from '../sync/cascades.js';
import {findRecords} from '../sync/recordReads.js';

// The author that alerts name when a command, not a signed-in user, hands records over.
const COMMAND_ACTOR = {id: null, name: 'your administrator'};

async function findActiveRecords(write, user) {
  const where = {teamId: user.teamId, ownerId: user.id, deleted: false};
  return {
    leads: await findRecords('leads', where, write),
    deals: await findRecords('deals', {...where, stage: OPEN_DEAL_STAGES}, write),
  };
}

/** Throws if `user` still owns a lead or an open deal in the team of `write`. */
export async function assertNothingToHandOver(write, user) {
  const {leads, deals} = await findActiveRecords(write, user);
  if (leads.length + deals.length > 0) {
    throw new FieldValidationError({successorId: MISSING_SUCCESSOR_MESSAGE});
  }
}

/**
 * Moves the leads and open deals of `user` to the teammate `successorId`. Unlike a reassignment of
 * one lead, it leaves other users' deals on those leads with their owners.
 */
export async function handOverRecords(write, user, {successorId, actor = COMMAND_ACTOR}) {
  const [successor] = await findRecords('users', {id: successorId}, write);
  if (!successor || !canSucceedUser(successor, user)) {
    throw new FieldValidationError({successorId: 'Choose another active member of their team'});
  }
  const records = await findActiveRecords(write, user);
  const leads = await changeOwner(write, 'leads', records.leads, successorId);
  const deals = await changeOwner(write, 'deals', records.deals, successorId);

  const leadIds = new Set(leads.map(lead => lead.id));
  await notifyLeadsAssigned(write, {leads, actor});
  await notifyDealsChanged(write, {deals: deals.filter(deal => !leadIds.has(deal.leadId)), actor});
}
