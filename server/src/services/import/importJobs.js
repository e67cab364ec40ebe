import {queryRow, queryRows} from '../../database/queries.js';

const STALL_TIMEOUT = '60 seconds';
const RETENTION_PERIOD = '30 days';
const RECENT_JOB_COUNT = 10;
const JOB_COLUMNS = `
  id, status, failure_message AS "failureMessage", file_name AS "fileName", owner_id AS "ownerId",
  row_count AS "rowCount", created_count AS "createdCount", duplicate_count AS "duplicateCount",
  failed_count AS "failedCount", skipped_columns AS "skippedColumns",
  skipped_sheets AS "skippedSheets", created_at AS "createdAt"`;

export function insertJob(values) {
  return queryRow(
    `INSERT INTO lead_imports
       (team_id, user_id, owner_id, file_name, row_count, skipped_columns, skipped_sheets)
     VALUES ($teamId, $userId, $ownerId, $fileName, $rowCount, $skippedColumns, $skippedSheets)
     RETURNING ${JOB_COLUMNS}`,
    {bind: values},
  );
}

/** Adds a batch to the running job `id`. Its `updated_at` shows that its process is alive. */
export async function recordBatch(id, {createdCount, duplicateRows, failedRows}, {transaction}) {
  const job = await queryRow(
    `UPDATE lead_imports SET created_count = created_count + $createdCount,
       duplicate_count = duplicate_count + $duplicateCount,
       failed_count = failed_count + $failedCount, updated_at = clock_timestamp()
     WHERE id = $id AND status = 'running' RETURNING id`,
    {
      bind: {
        id,
        createdCount,
        duplicateCount: duplicateRows.length,
        failedCount: failedRows.length,
      },
      transaction,
    },
  );
  if (!job) throw new Error(`id must name a running import, received ${id}`);

  const rejections = [...duplicateRows, ...failedRows].map(({lead, ...row}) => ({
    ...row,
    isDuplicate: Boolean(lead),
  }));
  await queryRows(
    `INSERT INTO lead_import_rejections (import_id, row_number, is_duplicate, name, message)
     SELECT $id, * FROM json_to_recordset($rejections)
       AS rejection("rowNumber" integer, "isDuplicate" boolean, name text, message text)`,
    {bind: {id, rejections: JSON.stringify(rejections)}, transaction},
  );
}

/** Returns the job `id` with its new status, or undefined if it had already ended. */
export function finishJob(id, failureMessage, {transaction}) {
  return queryRow(
    `UPDATE lead_imports SET status = $status, failure_message = $failureMessage
     WHERE id = $id AND status = 'running' RETURNING ${JOB_COLUMNS}, user_id AS "userId"`,
    {bind: {id, failureMessage, status: failureMessage ? 'failed' : 'completed'}, transaction},
  );
}

export function listStalledJobs() {
  return queryRows(
    `SELECT id, team_id AS "teamId" FROM lead_imports
     WHERE status = 'running' AND updated_at < now() - interval '${STALL_TIMEOUT}'`,
  );
}

export function findJob(teamId, id) {
  return queryRow(`SELECT ${JOB_COLUMNS} FROM lead_imports WHERE id = $id AND team_id = $teamId`, {
    bind: {teamId, id},
  });
}

export function listRecentJobs(teamId) {
  return queryRows(
    `SELECT ${JOB_COLUMNS} FROM lead_imports WHERE team_id = $teamId
     ORDER BY created_at DESC LIMIT ${RECENT_JOB_COUNT}`,
    {bind: {teamId}},
  );
}

export function listRejectedRows(id, {isDuplicate}) {
  return queryRows(
    `SELECT row_number AS "rowNumber", name, message FROM lead_import_rejections
     WHERE import_id = $id AND is_duplicate = $isDuplicate ORDER BY row_number`,
    {bind: {id, isDuplicate}},
  );
}

export async function deleteExpiredJobs() {
  await queryRows(
    `DELETE FROM lead_imports WHERE created_at < now() - interval '${RETENTION_PERIOD}'`,
  );
}
