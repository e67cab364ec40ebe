import {
  buildLeadFromEnquiry,
  createEnumField,
  createIdField,
  ENQUIRY_STATUSES,
  isUuid,
  requireValue,
  validateFields,
} from '@sunward/domain';
import {object} from 'yup';
import {queryRow, runTransaction} from '../database/queries.js';
import {buildSelectList, formatTimestamp, getPublicAttributes} from '../database/sqlFragments.js';
import {ConflictError, NotFoundError} from '../errors.js';
import {Enquiry} from '../models/index.js';
import {notifyLeadsAssigned} from './alerts/index.js';
import {insertLeads} from './leadService.js';
import {listPage, PAGE_FIELDS} from './pagination.js';
import {assertCanAssign} from './reassignmentService.js';
import {runRecordRequest} from './sync/recordRequest.js';

const CONFLICT_MESSAGES = {
  converted: 'This enquiry is already a lead',
  closed: 'This enquiry is closed. Reopen it first.',
};

const queueQuerySchema = object({...PAGE_FIELDS, status: createEnumField(ENQUIRY_STATUSES)});
const statusPatchSchema = object({
  status: requireValue(createEnumField(['open', 'closed']), 'Choose open or closed'),
});
const conversionSchema = object({ownerId: createIdField()});

/** Every team shares the queue, so `leadId` is null unless the lead is live in team `$teamId`. */
function buildQueueSelectList() {
  const attributeNames = getPublicAttributes(Enquiry).filter(name => name !== 'leadId');
  return `${buildSelectList(Enquiry, attributeNames)},
    (SELECT id FROM leads WHERE id = enquiries.lead_id AND team_id = $teamId AND NOT deleted)
      AS "leadId"`;
}

export function listEnquiries({user}, query) {
  const {limit, cursor, ...where} = validateFields(queueQuerySchema, query);
  const selectList = buildQueueSelectList();
  return listPage(Enquiry, {limit, cursor, where, selectList, bind: {teamId: user.teamId}});
}

export function getQueueSummary() {
  return queryRow(
    `SELECT count(*) FILTER (WHERE status = 'open') AS "openCount",
       count(*) FILTER (WHERE status = 'converted') AS "convertedCount",
       count(*) FILTER (WHERE status = 'closed') AS "closedCount",
       ${formatTimestamp("min(created_at) FILTER (WHERE status = 'open')")} AS "oldestOpenAt"
     FROM enquiries`,
  );
}

/** With a `transaction`, the row stays locked until it ends. */
export async function getEnquiry({user}, id, {transaction} = {}) {
  if (!isUuid(id)) throw new NotFoundError();
  const enquiry = await queryRow(
    `SELECT ${buildQueueSelectList()} FROM enquiries WHERE id = $id
     ${transaction ? 'FOR UPDATE' : ''}`,
    {bind: {id, teamId: user.teamId}, transaction},
  );
  if (!enquiry) throw new NotFoundError();
  return enquiry;
}

/** Closes or reopens an enquiry. A conversion is final. */
export function updateEnquiryStatus(context, id, input) {
  const {status} = validateFields(statusPatchSchema, input);
  return runTransaction(async transaction => {
    const enquiry = await getEnquiry(context, id, {transaction});
    if (enquiry.status === 'converted') {
      throw new ConflictError(enquiry, CONFLICT_MESSAGES.converted);
    }
    await Enquiry.update({status}, {where: {id}, transaction});
    return {...enquiry, status};
  });
}

/**
 * Creates the lead of an open enquiry in the manager's team. Managers of different teams hold
 * different team locks, so it is the enquiry's row lock that lets only the first one through.
 */
export function convertEnquiry(context, id, input) {
  const {user} = context;
  const {ownerId = user.id} = validateFields(conversionSchema, input);
  return runRecordRequest(context, 'leads', async write => {
    const {transaction} = write;
    const enquiry = await getEnquiry(context, id, {transaction});
    if (enquiry.status !== 'open') {
      throw new ConflictError(enquiry, CONFLICT_MESSAGES[enquiry.status]);
    }
    await assertCanAssign(write, user, ownerId);
    const [lead] = await insertLeads(write, [{...buildLeadFromEnquiry(enquiry), ownerId}]);
    await Enquiry.update({status: 'converted', leadId: lead.id}, {where: {id}, transaction});
    await notifyLeadsAssigned(write, {leads: [lead], actor: user});
    return lead;
  });
}
