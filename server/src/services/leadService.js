import {
  assertNoFieldErrors,
  buildLeadSearchText,
  buildWordStartPattern,
  canDeleteLead,
  createEnumField,
  createIdField,
  createTextField,
  getLeadRuleErrors,
  LEAD_DEFAULTS,
  LEAD_STATUSES,
  leadPatchSchema,
  leadSchema,
  parseSearchTerms,
  validateFields,
} from '@sunward/domain';
import {object} from 'yup';
import {buildContainsPattern} from '../database/sqlFragments.js';
import {ForbiddenError} from '../errors.js';
import {notifyLeadsAssigned} from './alerts/index.js';
import {listVisibleRecords, PAGE_FIELDS} from './pagination.js';
import {assertCanAssign, reassignLeads} from './reassignmentService.js';
import {changeDeletion} from './sync/cascades.js';
import {findRecords, getVisibleRecord} from './sync/recordReads.js';
import {
  CREATE_FIELDS,
  getRecordForUpdate,
  PRECONDITION_FIELDS,
  runRecordRequest,
} from './sync/recordRequest.js';
import {insertRecords, updateRecord} from './sync/recordWrites.js';

const createLeadSchema = leadSchema.shape(CREATE_FIELDS);
const updateLeadSchema = leadPatchSchema.shape(PRECONDITION_FIELDS);
const leadQuerySchema = object({
  ...PAGE_FIELDS,
  search: createTextField(200),
  status: createEnumField(LEAD_STATUSES),
  ownerId: createIdField(),
  deleted: createEnumField(['true', 'false']),
});

/** The LIKE rejects most rows before the slower regular expression reads them. */
function listTermMatches(term) {
  return [
    {operator: 'LIKE', pattern: buildContainsPattern(term)},
    {operator: '~', pattern: buildWordStartPattern(term)},
  ].filter(({pattern}) => pattern !== null);
}

export function listLeads({user}, query) {
  const {limit, cursor, search = '', deleted, ...filters} = validateFields(leadQuerySchema, query);
  const matches = parseSearchTerms(search).flatMap(listTermMatches);
  return listVisibleRecords(user, 'leads', {
    limit,
    cursor,
    filters: {...filters, deleted: deleted === 'true'},
    conditions: matches.map(({operator}, index) => `search_text ${operator} $pattern${index}`),
    bind: Object.fromEntries(matches.map(({pattern}, index) => [`pattern${index}`, pattern])),
  });
}

/** Inserts validated leads, each with an `ownerId`, in one statement. Returns the new leads. */
export function insertLeads(write, fieldsList) {
  const leads = fieldsList.map(fields => {
    const lead = {...LEAD_DEFAULTS, ...fields};
    return {...lead, searchText: buildLeadSearchText(lead)};
  });
  return insertRecords(write, 'leads', leads);
}

export function createLead(context, input) {
  const {user, organization} = context;
  const fields = validateFields(createLeadSchema, input, {regions: [organization.region]});
  const {ownerId = user.id} = fields;
  return runRecordRequest(context, 'leads', async write => {
    if (ownerId !== user.id) await assertCanAssign(write, user, ownerId);
    const leads = await insertLeads(write, [{...fields, ownerId}]);
    await notifyLeadsAssigned(write, {leads, actor: user});
    return leads[0] ?? getVisibleRecord(user, 'leads', fields.id, write);
  });
}

export function updateLead(context, id, input) {
  const {user, organization} = context;
  const {updatedAt, ownerId, ...fields} = validateFields(updateLeadSchema, input, {
    regions: [organization.region],
  });
  return runRecordRequest(context, 'leads', async write => {
    const lead = await getRecordForUpdate(write, user, 'leads', {id, updatedAt});
    const mergedLead = {...lead, ...fields};
    assertNoFieldErrors(getLeadRuleErrors(mergedLead));
    const isReassigned = Boolean(ownerId) && ownerId !== lead.ownerId;
    if (isReassigned) {
      await assertCanAssign(write, user, ownerId);
      await reassignLeads(write, [id], ownerId);
    }
    const searchText = buildLeadSearchText(mergedLead);
    const updatedLead = await updateRecord(write, 'leads', id, {...fields, searchText});
    if (isReassigned) await notifyLeadsAssigned(write, {leads: [updatedLead], actor: user});
    return updatedLead;
  });
}

/** Soft-deletes or restores a lead with its deals. A lead already in that state is left as it is. */
function setLeadDeletion(context, id, {deleted}) {
  const {user} = context;
  return runRecordRequest(context, 'leads', async write => {
    const {transaction} = write;
    const lead = await getVisibleRecord(user, 'leads', id, {
      transaction,
      shouldIncludeDeleted: true,
    });
    if (lead.deleted === deleted) return lead;

    const deals = await findRecords('deals', {leadId: id}, write);
    if (deleted && !canDeleteLead(user, deals)) {
      throw new ForbiddenError(
        'Only a manager can delete a lead with a won deal or with someone else’s deal',
      );
    }
    const dealIds = deals.map(deal => deal.id);
    await changeDeletion(write, 'deals', dealIds, {deleted});
    const deletedAt = deleted ? write.now : null;
    const [changedLead] = await changeDeletion(write, 'leads', [id], {deleted, deletedAt});
    return changedLead;
  });
}

export function deleteLead(context, id) {
  return setLeadDeletion(context, id, {deleted: true});
}

export function restoreLead(context, id) {
  return setLeadDeletion(context, id, {deleted: false});
}
