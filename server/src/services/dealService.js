import {
  assertNoFieldErrors,
  buildDealPatch,
  createDateTimeField,
  createEnumField,
  createIdField,
  DEAL_DEFAULTS,
  DEAL_STAGES,
  dealPatchSchema,
  getDealRuleErrors,
  isClosedStage,
  LEAD_STATUSES,
  newDealSchema,
  requireValue,
  validateFields,
} from '@sunward/domain';
import {object} from 'yup';
import {notifyDealsChanged} from './alerts/index.js';
import {listVisibleRecords, PAGE_FIELDS} from './pagination.js';
import {assertCanAssign, reassignDeals} from './reassignmentService.js';
import {insertStageChange} from './stageChangeService.js';
import {getVisibleRecord} from './sync/recordReads.js';
import {
  CREATE_FIELDS,
  getRecordForUpdate,
  PRECONDITION_FIELDS,
  runRecordRequest,
} from './sync/recordRequest.js';
import {insertRecords, updateRecord, updateRecords} from './sync/recordWrites.js';
import {clampToWriteTime} from './sync/teamWrite.js';

const UNCONVERTED_STATUSES = LEAD_STATUSES.filter(status => status !== 'converted');

const convertLeadSchema = newDealSchema.shape(CREATE_FIELDS);
const createDealSchema = convertLeadSchema.shape({
  leadId: requireValue(createIdField(), 'Choose a lead'),
});
const updateDealSchema = dealPatchSchema.shape({
  ...PRECONDITION_FIELDS,
  changedAt: createDateTimeField(),
  stageChangeId: createIdField(),
});
const dealQuerySchema = object({
  ...PAGE_FIELDS,
  stage: createEnumField(DEAL_STAGES),
  leadId: createIdField(),
  ownerId: createIdField(),
});

export function listDeals({user}, query) {
  const {limit, cursor, ...filters} = validateFields(dealQuerySchema, query);
  return listVisibleRecords(user, 'deals', {limit, cursor, filters});
}

function markLeadConverted(write, leadId) {
  const where = {id: leadId, status: UNCONVERTED_STATUSES};
  return updateRecords(write, 'leads', where, {status: 'converted'});
}

/** Inserts a deal for the owner of `lead`. Returns undefined if `fields.id` already exists. */
async function insertDeal(write, lead, fields, {user, organization}) {
  const {currency} = organization;
  const values = {...DEAL_DEFAULTS, ...fields, leadId: lead.id, ownerId: lead.ownerId, currency};
  const deals = await insertRecords(write, 'deals', [values]);
  await notifyDealsChanged(write, {deals, actor: user});
  return deals[0];
}

/** Creates a deal and leaves the status of its lead as it is. */
export function createDeal(context, input) {
  const {user} = context;
  const fields = validateFields(createDealSchema, input);
  return runRecordRequest(context, 'deals', async write => {
    const lead = await getVisibleRecord(user, 'leads', fields.leadId, {
      transaction: write.transaction,
      fieldName: 'leadId',
    });
    const deal = await insertDeal(write, lead, fields, context);
    return deal ?? getVisibleRecord(user, 'deals', fields.id, write);
  });
}

/** Creates a deal and marks its lead converted. */
export function convertLead(context, leadId, input) {
  const {user} = context;
  const fields = validateFields(convertLeadSchema, input);
  return runRecordRequest(context, 'deals', async write => {
    const lead = await getVisibleRecord(user, 'leads', leadId, write);
    const deal = await insertDeal(write, lead, fields, context);
    if (!deal) return getVisibleRecord(user, 'deals', fields.id, write);
    await markLeadConverted(write, leadId);
    return deal;
  });
}

export function updateDeal(context, id, input) {
  const {user} = context;
  const {updatedAt, changedAt, stageChangeId, ownerId, ...fields} = validateFields(
    updateDealSchema,
    input,
  );
  return runRecordRequest(context, 'deals', async write => {
    const deal = await getRecordForUpdate(write, user, 'deals', {id, updatedAt});
    const at = clampToWriteTime(write, changedAt);
    const patch = buildDealPatch(deal, fields, at);
    assertNoFieldErrors(getDealRuleErrors({...deal, ...patch}));
    if (ownerId && ownerId !== deal.ownerId) {
      await assertCanAssign(write, user, ownerId);
      await reassignDeals(write, [id], ownerId);
    }

    const updatedDeal = await updateRecord(write, 'deals', id, patch);
    if (updatedDeal.stage !== deal.stage) {
      const stageChange = {id: stageChangeId, from: deal.stage, byUserId: user.id, at};
      await insertStageChange(write, updatedDeal, stageChange);
      if (isClosedStage(updatedDeal.stage)) await markLeadConverted(write, deal.leadId);
    }
    await notifyDealsChanged(write, {deals: [updatedDeal], previousDeals: [deal], actor: user});
    return updatedDeal;
  });
}
