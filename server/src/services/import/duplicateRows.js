import {getLeadName, normalizeEmail} from '@sunward/domain';
import {queryRows} from '../../database/queries.js';

// OFFSET 0 keeps one index lookup per value. During an import the table's statistics are stale, and
// the planner would otherwise scan the team's leads for every batch.
const MATCHING_LEADS_SQL = `
  SELECT id, first_name AS "firstName", last_name AS "lastName", phone, email FROM (
    SELECT lead.* FROM unnest($phones::text[]) AS value,
      LATERAL (SELECT * FROM leads WHERE phone = value AND NOT deleted OFFSET 0) AS lead
    UNION ALL
    SELECT lead.* FROM unnest($emails::text[]) AS value,
      LATERAL (SELECT * FROM leads WHERE lower(email) = lower(value) AND NOT deleted OFFSET 0) AS lead
  ) AS matches WHERE team_id = $teamId`;

/** Returns the `[field, key]` pairs by which `lead` matches another. */
function listMatchKeys({phone, email}) {
  return [
    ['phone', phone],
    ['email', email && normalizeEmail(email)],
  ].filter(([, key]) => key);
}

function findMatchingLeads({teamId, transaction}, rows) {
  const listValues = field => [...new Set(rows.map(row => row.lead[field]).filter(Boolean))];
  return queryRows(MATCHING_LEADS_SQL, {
    bind: {teamId, phones: listValues('phone'), emails: listValues('email')},
    transaction,
  });
}

/**
 * Splits the valid `rows` into `{newRows, duplicateRows}`. The lock of `write` keeps the answer true
 * until commit. `rowNumbersByKey` holds the file's new rows so far, and receives this batch's.
 */
export async function separateDuplicateRows(write, rows, rowNumbersByKey) {
  const matchingLeads = await findMatchingLeads(write, rows);
  const leadsByKey = new Map(
    matchingLeads.flatMap(lead => listMatchKeys(lead).map(([, key]) => [key, lead])),
  );
  const newRows = [];
  const duplicateRows = [];
  for (const row of rows) {
    const matchKeys = listMatchKeys(row.lead);
    const match = matchKeys.find(([, key]) => rowNumbersByKey.has(key) || leadsByKey.has(key));
    if (match) {
      const [field, key] = match;
      const original = rowNumbersByKey.has(key)
        ? `row ${rowNumbersByKey.get(key)}`
        : `the lead ${getLeadName(leadsByKey.get(key))}`;
      duplicateRows.push({...row, message: `Same ${field} as ${original}.`});
    } else {
      for (const [, key] of matchKeys) rowNumbersByKey.set(key, row.rowNumber);
      newRows.push(row);
    }
  }
  return {newRows, duplicateRows};
}
