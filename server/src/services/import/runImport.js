import {FieldValidationError} from '@sunward/domain';
import {insertLeads} from '../leadService.js';
import {assertCanAssign} from '../reassignmentService.js';
import {runTeamWrite} from '../sync/teamWrite.js';
import {separateDuplicateRows} from './duplicateRows.js';
import {endImport, INTERRUPTED_MESSAGE} from './endImport.js';
import {recordBatch} from './importJobs.js';
import {decodeBatch} from './rowBatches.js';

const OWNER_LEFT_MESSAGE =
  'The owner is no longer an active member of your team. Import the file again with another owner to add the remaining rows.';

/** Saves `rows` and the job's progress in one transaction. */
function saveBatch(job, rows, {user, rowNumbersByKey}) {
  const {ownerId} = job;
  return runTeamWrite(user.teamId, async write => {
    await assertCanAssign(write, user, ownerId);
    const validRows = rows.filter(row => row.lead);
    const {newRows, duplicateRows} = await separateDuplicateRows(write, validRows, rowNumbersByKey);
    const leads = await insertLeads(
      write,
      newRows.map(row => ({...row.lead, ownerId})),
    );
    const failedRows = rows.filter(row => !row.lead);
    await recordBatch(job.id, {createdCount: leads.length, duplicateRows, failedRows}, write);
  });
}

/** Saves the encoded `batches`, and ends `job`. The batches saved before a failure stay. */
export async function runImport(job, {user, batches, signal}) {
  const rowNumbersByKey = new Map();
  let failureMessage = INTERRUPTED_MESSAGE;
  try {
    for (const batch of batches) {
      if (signal.aborted) return;
      await saveBatch(job, decodeBatch(batch), {user, rowNumbersByKey});
    }
    failureMessage = null;
  } catch (error) {
    if (!(error instanceof FieldValidationError)) throw error;
    failureMessage = OWNER_LEFT_MESSAGE;
  } finally {
    await endImport({id: job.id, teamId: user.teamId}, failureMessage);
  }
}
