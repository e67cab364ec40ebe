import {isDeepStrictEqual} from 'node:util';
import {queryRows} from '../../../server/src/database/queries.js';
import {createClient, pullChanges} from '../../../server/test/index.js';

const CHECKED_TABLES = {
  leads: 'leads',
  deals: 'deals',
  activities: 'activities',
  stageChanges: 'stage_changes',
};

/** Makes the database log every value that an edited lead field ever had, and what it replaced. */
export function installFieldHistory() {
  return queryRows(`
    CREATE TABLE field_history (team_id uuid, text text, replaced_text text);
    CREATE FUNCTION log_field_changes() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN
      INSERT INTO field_history SELECT NEW.team_id, text, replaced_text
      FROM (VALUES (NEW.notes, OLD.notes), (NEW.company, OLD.company), (NEW.address, OLD.address))
        AS fields (text, replaced_text)
      WHERE text IS DISTINCT FROM replaced_text;
      RETURN NULL;
    END';
    CREATE TRIGGER log_field_changes AFTER UPDATE ON leads FOR EACH ROW EXECUTE FUNCTION log_field_changes()`);
}

function listStoredTexts(teamId) {
  return queryRows(
    `SELECT text, replaced_text AS "replacedText" FROM field_history WHERE team_id = $teamId
     UNION ALL SELECT first_name, NULL FROM leads WHERE team_id = $teamId
     UNION ALL SELECT title, NULL FROM deals WHERE team_id = $teamId
     UNION ALL SELECT text, NULL FROM activities WHERE team_id = $teamId`,
    {bind: {teamId}},
  );
}

async function findEditViolations({savedEdits, refusedTexts, shownTexts, selfConflicts}, teamId) {
  const storedTexts = await listStoredTexts(teamId);
  const findRows = text => storedTexts.filter(row => row.text === text);
  const violations = [
    ...refusedTexts
      .filter(text => findRows(text).length > 0)
      .map(text => `${text} was refused but stored`),
    ...selfConflicts.map(
      ({operation, status, error}) =>
        `${operation} ended as ${status} (${JSON.stringify(error)}) with no other writer`,
    ),
  ];
  for (const {kind, text, replacedText} of savedEdits.filter(edit => !shownTexts.has(edit.text))) {
    const rows = findRows(text);
    // An edit on top of the user's own conflicted value replaces what that conflict showed them.
    const isOverwriteChecked = kind === 'field' && !shownTexts.has(replacedText);
    if (rows.length !== 1) violations.push(`${text} was stored ${rows.length} times`);
    else if (isOverwriteChecked && rows[0].replacedText !== replacedText) {
      violations.push(`${text} replaced ${rows[0].replacedText}, but its user saw ${replacedText}`);
    }
  }
  return violations;
}

const sortById = records => [...records].sort((left, right) => left.id.localeCompare(right.id));

async function findDeviceViolations({user, device}) {
  const {changes} = await pullChanges(createClient(user));
  const violations = [];
  for (const [type, tableName] of Object.entries(CHECKED_TABLES)) {
    const deviceRecords = sortById(device.getRecords(type));
    const recordsInScope = await queryRows(
      `SELECT id FROM ${tableName} WHERE team_id = $teamId AND NOT deleted AND ($isManager OR owner_id = $userId)`,
      {bind: {teamId: user.teamId, isManager: user.role === 'manager', userId: user.id}},
    );
    if (
      !isDeepStrictEqual(
        deviceRecords.map(({id}) => ({id})),
        sortById(recordsInScope),
      )
    ) {
      violations.push(`The ${type} on ${user.name}'s device are not those in scope`);
    }
    if (!isDeepStrictEqual(deviceRecords, sortById(changes[type]))) {
      violations.push(`The ${type} on ${user.name}'s device differ from the server's`);
    }
  }
  return violations;
}

/** Returns a description of each lost, duplicated, overwritten, diverged or leaked record. */
export async function findViolations({ledger, contexts, teamId}) {
  const violationLists = await Promise.all([
    findEditViolations(ledger, teamId),
    ...contexts.map(findDeviceViolations),
  ]);
  return [...new Set(violationLists.flat())];
}
