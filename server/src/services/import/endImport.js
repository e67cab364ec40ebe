import {createNotifications, groupByRecipient} from '../alerts/createNotifications.js';
import {runTeamWrite} from '../sync/teamWrite.js';
import {getUser} from '../userService.js';
import {finishJob, listStalledJobs} from './importJobs.js';

export const INTERRUPTED_MESSAGE =
  'The import was interrupted. Import the file again to add the remaining rows; nothing is added twice.';

async function notifyOwner(write, job) {
  const actor = await getUser(job.userId, write);
  const noun = job.createdCount === 1 ? 'lead' : 'leads';
  await createNotifications(write, {
    kind: 'new_lead',
    itemsByUserId: groupByRecipient([job], ({ownerId}) => [ownerId], actor),
    buildContent: () => ({
      recordType: 'lead',
      recordId: null,
      title: `${job.createdCount.toLocaleString('en')} new ${noun}`,
      body: `Imported for you by ${actor.name}`,
    }),
  });
}

/**
 * Ends the running job `id` as failed with `failureMessage`, or as completed if that is null. The
 * owner gets one alert for all the leads that it saved.
 */
export function endImport({id, teamId}, failureMessage) {
  return runTeamWrite(teamId, async write => {
    const job = await finishJob(id, failureMessage, write);
    if (job?.createdCount > 0) await notifyOwner(write, job);
  });
}

/** Ends the jobs whose process has stopped saving batches. */
export async function endStalledImports() {
  for (const job of await listStalledJobs()) await endImport(job, INTERRUPTED_MESSAGE);
}
