import {FieldValidationError, isManager, OPEN_DEAL_STAGES} from '@sunward/domain';
import {ForbiddenError} from '../errors.js';
import {changeOwner} from './sync/cascades.js';
import {findRecords} from './sync/recordReads.js';

/** Throws unless `user` is a manager and `ownerId` is an active member of the team of `write`. */
export async function assertCanAssign(write, user, ownerId) {
  if (!isManager(user)) throw new ForbiddenError('Only a manager can change the owner');
  const where = {id: ownerId, teamId: write.teamId, active: true};
  const [owner] = await findRecords('users', where, write);
  if (!owner) throw new FieldValidationError({ownerId: 'Choose an active member of your team'});
}

function findLiveRecords(write, type, where) {
  return findRecords(type, {...where, teamId: write.teamId, deleted: false}, write);
}

/** Moves the team's deals `dealIds` and their history to `ownerId`. Returns the deals that moved. */
export async function reassignDeals(write, dealIds, ownerId) {
  return changeOwner(write, 'deals', await findLiveRecords(write, 'deals', {id: dealIds}), ownerId);
}

/**
 * Moves the team's leads `leadIds`, their open deals and the history of both to `ownerId`, in a
 * fixed number of statements. Returns the `{leads, deals}` that moved.
 */
export async function reassignLeads(write, leadIds, ownerId) {
  const currentLeads = await findLiveRecords(write, 'leads', {id: leadIds});
  const leads = await changeOwner(write, 'leads', currentLeads, ownerId);
  const openDeals = await findLiveRecords(write, 'deals', {
    leadId: leads.map(lead => lead.id),
    stage: OPEN_DEAL_STAGES,
  });
  return {leads, deals: await changeOwner(write, 'deals', openDeals, ownerId)};
}
