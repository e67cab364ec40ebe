import {FieldValidationError, reassignmentSchema, validateFields} from '@sunward/domain';
import {notifyDealsChanged, notifyLeadsAssigned} from './alerts/index.js';
import {createRateLimiter} from './rateLimiter.js';
import {assertCanAssign, reassignDeals, reassignLeads} from './reassignmentService.js';
import {findStoredResponse, storeResponse} from './sync/idempotency.js';
import {findRecords} from './sync/recordReads.js';
import {getLiveRecordScope} from './sync/recordScope.js';
import {runTeamWrite} from './sync/teamWrite.js';

const REASSIGNED_TYPES = ['leads', 'deals'];

const limiter = createRateLimiter({name: 'reassignment', maxCount: 300, windowSeconds: 60});

/** Returns the stored `changes` whose records `user` can still see, in one query per type. */
async function filterVisibleChanges(write, user, changes) {
  const visibleChanges = [];
  for (const type of REASSIGNED_TYPES) {
    const typeChanges = changes.filter(change => change.type === type);
    const where = {...getLiveRecordScope(user, type), id: typeChanges.map(({record}) => record.id)};
    const visibleIds = new Set((await findRecords(type, where, write)).map(record => record.id));
    visibleChanges.push(...typeChanges.filter(({record}) => visibleIds.has(record.id)));
  }
  return visibleChanges;
}

/** Moves the records and raises one alert, about the deals if `dealIds` moved any. */
async function applyReassignment(write, actor, {ownerId, leadIds, dealIds}) {
  await assertCanAssign(write, actor, ownerId);
  const deals = await reassignDeals(write, dealIds, ownerId);
  const {leads} = await reassignLeads(write, leadIds, ownerId);
  if (deals.length > 0) await notifyDealsChanged(write, {deals, actor});
  else await notifyLeadsAssigned(write, {leads, actor});
  return [...write.changes.values()].filter(({type}) => REASSIGNED_TYPES.includes(type));
}

/**
 * Moves the team's `leadIds` and `dealIds` to `ownerId`, at most once per idempotency key. An id
 * that is deleted, outside the team or already with `ownerId` is skipped. Returns `{relatedRecords}`.
 */
export async function reassignRecords(context, input) {
  const {user} = context;
  const {ownerId, leadIds = [], dealIds = []} = validateFields(reassignmentSchema, input);
  if (leadIds.length + dealIds.length === 0) {
    throw new FieldValidationError({leadIds: 'Choose at least one lead or deal'});
  }

  await limiter.consume(user.id);
  const {relatedRecords, isReplay} = await runTeamWrite(user.teamId, async write => {
    const storedResponse = await findStoredResponse(write, context);
    if (storedResponse) {
      const changes = await filterVisibleChanges(write, user, storedResponse.relatedRecords);
      return {relatedRecords: changes, isReplay: true};
    }
    const changes = await applyReassignment(write, user, {ownerId, leadIds, dealIds});
    await storeResponse(write, context, {relatedRecords: changes});
    return {relatedRecords: changes, isReplay: false};
  });
  if (isReplay) await limiter.refund(user.id);
  return {relatedRecords};
}
