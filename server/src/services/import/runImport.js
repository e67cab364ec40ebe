import {FieldValidationError} from '@sunward/domain';
import {notifyLeadsAssigned} from '../alerts/index.js';
import {insertLeads} from '../leadService.js';
import {assertCanAssign} from '../reassignmentService.js';
import {runTeamWrite} from '../sync/teamWrite.js';
import {separateDuplicateRows} from './duplicateRows.js';
import {finishJob, INTERRUPTED_MESSAGE, recordBatch} from './importJobs.js';

const OWNER_LEFT_MESSAGE =
  'The owner is no longer an active member of your team. Import the file again with another owner to add the remaining rows.';

/** Saves `rows` and the job's progress in one transaction. Resolves with the new leads. */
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
    return leads;
  });
}

/**
 * Saves `batches`, JSON arrays of row results, and ends `job`. The batches saved before a failure
 * stay, and the owner gets one alert for them all.
 */
export async function runImport(job, {user, batches, signal}) {
  const rowNumbersByKey = new Map();
  const leads = [];
  let failureMessage = INTERRUPTED_MESSAGE;
  try {
    for (const batch of batches) {
      if (signal.aborted) return;
      const newLeads = await saveBatch(job, JSON.parse(batch), {user, rowNumbersByKey});
      // An alert describes only a single lead, and counts any more.
      leads.push(...newLeads.map(lead => (leads.length === 0 ? lead : {ownerId: lead.ownerId})));
    }
    failureMessage = null;
  } catch (error) {
    if (!(error instanceof FieldValidationError)) throw error;
    failureMessage = OWNER_LEFT_MESSAGE;
  } finally {
    await runTeamWrite(user.teamId, async write => {
      await finishJob(job.id, failureMessage, write);
      await notifyLeadsAssigned(write, {leads, actor: user});
    });
  }
}
