import {compose} from 'node:stream';
import {stringify} from 'csv-stringify';
import {queryRows} from '../../database/queries.js';
import {createRateLimiter} from '../rateLimiter.js';
import {getSelectList} from '../sync/recordReads.js';
import {DEAL_COLUMNS, LEAD_COLUMNS} from './exportColumns.js';
import {escapeFormula} from './formulaEscaping.js';

const PAGE_SIZE = 500;
const FIRST_POSITION = {createdAt: '-infinity', id: '00000000-0000-0000-0000-000000000000'};
const exportLimiter = createRateLimiter({name: 'export', maxCount: 60, windowSeconds: 600});

const EXPORTS_BY_TYPE = {
  leads: {columns: LEAD_COLUMNS, joinedColumns: '', joins: ''},
  deals: {
    columns: DEAL_COLUMNS,
    joinedColumns:
      ', leads.first_name AS "firstName", leads.last_name AS "lastName", leads.company',
    joins: 'JOIN leads ON leads.id = deals.lead_id',
  },
};

/** Yields the team's records, oldest first. It holds no connection while the client reads. */
async function* readRecords(type, teamId) {
  const {joinedColumns, joins} = EXPORTS_BY_TYPE[type];
  const sql = `
    SELECT ${getSelectList(type)}, users.name AS "ownerName" ${joinedColumns}
    FROM ${type} JOIN users ON users.id = ${type}.owner_id ${joins}
    WHERE ${type}.team_id = $teamId AND NOT ${type}.deleted
      AND (${type}.created_at, ${type}.id) > ($createdAt, $id)
    ORDER BY ${type}.created_at, ${type}.id LIMIT ${PAGE_SIZE}`;
  let position = FIRST_POSITION;
  while (position) {
    const {createdAt, id} = position;
    const records = await queryRows(sql, {bind: {teamId, createdAt, id}});
    yield* records;
    position = records[PAGE_SIZE - 1];
  }
}

async function* buildRows(type, {user, organization}) {
  const {columns} = EXPORTS_BY_TYPE[type];
  yield columns.map(([header]) => header);
  for await (const record of readRecords(type, user.teamId)) {
    yield columns.map(([, getValue]) => getValue(record, organization.timeZone));
  }
}

/** Resolves with a CSV stream of the `type` ('leads' or 'deals') records of the manager's team. */
export async function createExportStream(context, type) {
  await exportLimiter.consume(context.user.id);
  const stringifier = stringify({
    bom: true,
    record_delimiter: 'windows',
    // A spreadsheet that also splits on semicolons or tabs could otherwise start a formula mid-cell.
    quoted_match: /[;\t\r\n]/,
    cast: {string: escapeFormula},
  });
  return compose(buildRows(type, context), stringifier);
}
