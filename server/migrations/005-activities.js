import {buildOwnedTableSql} from './support/ownedTable.js';

// lead_id or deal_id repeats parent_id, because a foreign key can reference only one table.
const ACTIVITY_COLUMNS = `
  parent_type text NOT NULL CHECK (parent_type IN ('lead', 'deal')),
  parent_id uuid NOT NULL,
  lead_id uuid GENERATED ALWAYS AS (CASE WHEN parent_type = 'lead' THEN parent_id END) STORED
    REFERENCES leads ON DELETE CASCADE,
  deal_id uuid GENERATED ALWAYS AS (CASE WHEN parent_type = 'deal' THEN parent_id END) STORED
    REFERENCES deals ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('call', 'email', 'meeting', 'note')),
  text text NOT NULL,
  at timestamptz(3) NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users
`;

export async function up({runSql}) {
  await runSql(buildOwnedTableSql('activities', ACTIVITY_COLUMNS));
  await runSql(`
    CREATE INDEX activities_lead ON activities (lead_id) WHERE lead_id IS NOT NULL;
    CREATE INDEX activities_deal ON activities (deal_id) WHERE deal_id IS NOT NULL;
    CREATE INDEX activities_team_list ON activities (team_id, at, id) WHERE NOT deleted;
  `);
}
