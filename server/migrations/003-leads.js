import {buildOwnedTableSql} from './support/ownedTable.js';

const LEAD_COLUMNS = `
  first_name text NOT NULL,
  last_name text NOT NULL,
  company text,
  phone text CHECK (phone ~ '^[+][0-9]{8,15}$'),
  email text,
  address text,
  postcode text,
  source text NOT NULL CHECK (source IN ('manual', 'card_scan', 'enquiry', 'quote', 'import')),
  status text NOT NULL
    CHECK (status IN ('new', 'contacted', 'qualified', 'unqualified', 'converted')),
  system_size_kw double precision CHECK (system_size_kw >= 0),
  next_follow_up_at timestamptz(3),
  notes text NOT NULL,
  card_image_path text,
  search_text text NOT NULL,
  deleted_at timestamptz(3),
  CONSTRAINT leads_name CHECK (first_name <> '' OR last_name <> ''),
  CONSTRAINT leads_contact CHECK (phone IS NOT NULL OR email IS NOT NULL),
  CONSTRAINT leads_deletion CHECK (deleted = (deleted_at IS NOT NULL))
`;

export async function up({runSql}) {
  await runSql('CREATE EXTENSION IF NOT EXISTS pg_trgm');
  await runSql(buildOwnedTableSql('leads', LEAD_COLUMNS));
  await runSql(`
    CREATE INDEX leads_team_list ON leads (team_id, created_at, id) WHERE NOT deleted;
    CREATE INDEX leads_owner_list ON leads (owner_id, created_at, id) WHERE NOT deleted;
    CREATE INDEX leads_deleted ON leads (team_id, deleted_at) WHERE deleted;
    -- Every search scans the whole pending list, so it is kept at its minimum of 64 kB.
    CREATE INDEX leads_search ON leads USING gin (search_text gin_trgm_ops)
      WITH (gin_pending_list_limit = 64);
  `);
}
