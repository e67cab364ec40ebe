import {
  allowEmpty,
  createIdField,
  createTextField,
  FieldValidationError,
  IMPORT_FIELDS,
  isUuid,
  validateFields,
} from '@sunward/domain';
import {object} from 'yup';
import {NotFoundError} from '../../errors.js';
import {createRateLimiter} from '../rateLimiter.js';
import {assertCanAssign} from '../reassignmentService.js';
import {endStalledImports} from './endImport.js';
import {findJob, insertJob, listRecentJobs, listRejectedRows} from './importJobs.js';

const uploadLimiter = createRateLimiter({name: 'lead-import', maxCount: 200, windowSeconds: 600});
const importSchema = object({ownerId: allowEmpty(createIdField()), fileName: createTextField(255)});
const INVALID_MAPPING_MESSAGE = `Send a JSON array that holds, for each column, null or one of: ${IMPORT_FIELDS.join(', ')}`;

function parseColumnMapping(text) {
  if (text === undefined) return undefined;
  const invalidMappingError = new FieldValidationError({columnMapping: INVALID_MAPPING_MESSAGE});
  let columnMapping;
  try {
    columnMapping = JSON.parse(text);
  } catch {
    throw invalidMappingError;
  }
  const isValidEntry = field => field === null || IMPORT_FIELDS.includes(field);
  if (!Array.isArray(columnMapping) || !columnMapping.every(isValidEntry))
    throw invalidMappingError;
  return columnMapping;
}

function buildReadOptions({region, timeZone}, input) {
  return {region, timeZone, columnMapping: parseColumnMapping(input.columnMapping)};
}

/** Resolves with how the file at `filePath` would be read. Nothing is stored. */
export async function previewLeadImport({user, organization}, {importRunner, filePath, input}) {
  await uploadLimiter.consume(user.id);
  return importRunner.previewFile(filePath, buildReadOptions(organization, input));
}

/** Reads the file at `filePath`, and resolves with the job that goes on to save its rows. */
export async function startLeadImport({user, organization}, {importRunner, filePath, input}) {
  await uploadLimiter.consume(user.id);
  const {teamId} = user;
  const {fileName, ownerId: chosenOwnerId} = validateFields(importSchema, input);
  const ownerId = chosenOwnerId ?? user.id;
  await assertCanAssign({teamId}, user, ownerId);

  const {batches, rowCount, skippedColumns, skippedSheets} = await importRunner.readBatches(
    filePath,
    buildReadOptions(organization, input),
  );
  const job = await insertJob({
    teamId,
    userId: user.id,
    ownerId,
    fileName,
    rowCount,
    skippedColumns,
    skippedSheets,
  });
  importRunner.startJob(job, {user, batches});
  return {...job, rowErrors: [], duplicateRows: []};
}

/** Resolves with the team's job `id`. Its rejected rows are listed once it has ended. */
export async function getLeadImport({user}, id) {
  await endStalledImports();
  const job = isUuid(id) && (await findJob(user.teamId, id));
  if (!job) throw new NotFoundError();
  if (job.status === 'running') return {...job, rowErrors: [], duplicateRows: []};
  return {
    ...job,
    rowErrors: await listRejectedRows(id, {isDuplicate: false}),
    duplicateRows: await listRejectedRows(id, {isDuplicate: true}),
  };
}

export async function listLeadImports({user}) {
  await endStalledImports();
  return {items: await listRecentJobs(user.teamId), nextCursor: null};
}
