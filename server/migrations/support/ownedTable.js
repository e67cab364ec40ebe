/**
 * Returns the SQL that creates a synced table whose rows have an owner: `columns`, the columns of
 * `createOwnedAttributes`, and the indexes from which a manager and a rep pull changes.
 * Applied migrations depend on this text, so it never changes.
 */
export function buildOwnedTableSql(tableName, columns) {
  return `
    CREATE TABLE ${tableName} (
      id uuid PRIMARY KEY,
      team_id uuid NOT NULL REFERENCES teams,
      owner_id uuid NOT NULL REFERENCES users,
      change_version bigint NOT NULL,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      deleted boolean NOT NULL DEFAULT false,
      ${columns}
    );
    CREATE INDEX ${tableName}_team_sync ON ${tableName} (team_id, change_version, id)
      WHERE NOT deleted;
    CREATE INDEX ${tableName}_owner_sync ON ${tableName} (owner_id, change_version, id)
      WHERE NOT deleted;
  `;
}
