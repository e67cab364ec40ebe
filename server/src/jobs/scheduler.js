import cron from 'node-cron';
import {queryRow, runTransaction} from '../database/queries.js';
import {logError} from '../logger.js';
import * as jobs from './index.js';

/** Runs `job` unless another process is running it. Returns whether it ran. */
export function runJob(job, configuration) {
  return runTransaction(async transaction => {
    const {isLocked} = await queryRow(
      'SELECT pg_try_advisory_xact_lock(hashtext($name)) AS "isLocked"',
      {bind: {name: `job:${job.name}`}, transaction},
    );
    if (isLocked) await job.run(configuration);
    return isLocked;
  });
}

/** Schedules every registered job. Returns `{stop}`, which waits for the jobs that are running. */
export function startScheduler(configuration) {
  const activeRuns = new Set();

  async function runScheduledJob(job) {
    const run = runJob(job, configuration).catch(error => logError(`Job ${job.name}`, error));
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
  }

  const tasks = Object.values(jobs).map(job =>
    cron.schedule(job.schedule, () => runScheduledJob(job)),
  );

  async function stopScheduler() {
    await Promise.all(tasks.map(task => task.destroy()));
    await Promise.all(activeRuns);
  }
  return {stop: stopScheduler};
}
