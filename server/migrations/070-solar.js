import {buildOwnedTableSql} from './support/ownedTable.js';

// A deal has at most one survey and one proposal, and each shares the deal's id.
const DEAL_KEY_COLUMN =
  'deal_id uuid NOT NULL UNIQUE REFERENCES deals ON DELETE CASCADE CHECK (deal_id = id)';

const SITE_SURVEY_COLUMNS = `
  ${DEAL_KEY_COLUMN},
  roof_type text,
  storey_count integer,
  orientation text,
  shading text,
  phase_count integer,
  notes text NOT NULL
`;

const SITE_PHOTO_COLUMNS = `
  deal_id uuid NOT NULL REFERENCES deals ON DELETE CASCADE,
  label text NOT NULL CHECK (label IN ('roof', 'switchboard', 'meter', 'bill')),
  path text NOT NULL UNIQUE
`;

// json keeps the order of the keys, by which a device compares values; jsonb would sort them.
const PROPOSAL_COLUMNS = `
  ${DEAL_KEY_COLUMN},
  lines json NOT NULL CHECK (json_typeof(lines) = 'array'),
  discount bigint NOT NULL CHECK (discount >= 0),
  rebate bigint NOT NULL CHECK (rebate >= 0),
  tax_percent double precision CHECK (tax_percent BETWEEN 0 AND 100),
  expires_on date,
  estimate json
`;

export async function up({runSql}) {
  await runSql(buildOwnedTableSql('site_surveys', SITE_SURVEY_COLUMNS));
  await runSql(buildOwnedTableSql('site_photos', SITE_PHOTO_COLUMNS));
  await runSql(buildOwnedTableSql('proposals', PROPOSAL_COLUMNS));
  await runSql(`
    CREATE INDEX site_photos_deal ON site_photos (deal_id);

    -- The team's change version at the last change to a record that all teams share.
    ALTER TABLE teams ADD COLUMN shared_version bigint NOT NULL DEFAULT 0;

    CREATE TABLE product_prices (
      id uuid PRIMARY KEY REFERENCES products ON DELETE CASCADE,
      price bigint CHECK (price >= 0)
    );

    CREATE TABLE solar_settings (
      id integer PRIMARY KEY DEFAULT 1 CHECK (id = 1),
      regions json NOT NULL DEFAULT '[]',
      import_tariff double precision,
      export_tariff double precision,
      price_per_kw bigint,
      tax_percent double precision NOT NULL DEFAULT 0,
      version integer NOT NULL DEFAULT 0
    );
    INSERT INTO solar_settings DEFAULT VALUES;
  `);
}
