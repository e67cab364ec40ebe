import {buildOwnedTableSql} from './support/ownedTable.js';

const STAGES = "('prospect', 'site_survey', 'proposal', 'negotiation', 'won', 'lost')";

const DEAL_COLUMNS = `
  lead_id uuid NOT NULL REFERENCES leads ON DELETE CASCADE,
  title text NOT NULL CHECK (title <> ''),
  value bigint NOT NULL CHECK (value >= 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  stage text NOT NULL CHECK (stage IN ${STAGES}),
  probability integer NOT NULL CHECK (probability BETWEEN 0 AND 100),
  expected_close_at date,
  lost_reason text,
  closed_at timestamptz(3),
  CONSTRAINT deals_loss CHECK ((stage = 'lost') = (lost_reason IS NOT NULL)),
  CONSTRAINT deals_closure CHECK ((stage IN ('won', 'lost')) = (closed_at IS NOT NULL))
`;

const STAGE_CHANGE_COLUMNS = `
  deal_id uuid NOT NULL REFERENCES deals ON DELETE CASCADE,
  from_stage text NOT NULL CHECK (from_stage IN ${STAGES}),
  to_stage text NOT NULL CHECK (to_stage IN ${STAGES}),
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz(3) NOT NULL
`;

export async function up({runSql}) {
  await runSql(buildOwnedTableSql('deals', DEAL_COLUMNS));
  await runSql(buildOwnedTableSql('stage_changes', STAGE_CHANGE_COLUMNS));
  await runSql(`
    CREATE INDEX deals_lead ON deals (lead_id);
    CREATE INDEX deals_team_list ON deals (team_id, created_at, id) WHERE NOT deleted;
    CREATE INDEX deals_owner_list ON deals (owner_id, created_at, id) WHERE NOT deleted;
    CREATE INDEX stage_changes_deal ON stage_changes (deal_id);
    CREATE INDEX stage_changes_team_list ON stage_changes (team_id, at, id) WHERE NOT deleted;
  `);
}
