export async function up({runSql}) {
  await runSql(`
    CREATE TABLE lead_imports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      team_id uuid NOT NULL REFERENCES teams,
      user_id uuid NOT NULL REFERENCES users,
      owner_id uuid NOT NULL REFERENCES users,
      file_name text NOT NULL,
      status text NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'completed', 'failed')),
      failure_message text,
      row_count integer NOT NULL,
      created_count integer NOT NULL DEFAULT 0,
      duplicate_count integer NOT NULL DEFAULT 0,
      failed_count integer NOT NULL DEFAULT 0,
      skipped_columns text[] NOT NULL,
      skipped_sheets text[] NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      updated_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX lead_imports_team_list ON lead_imports (team_id, created_at);

    CREATE TABLE lead_import_rejections (
      import_id uuid NOT NULL REFERENCES lead_imports ON DELETE CASCADE,
      row_number integer NOT NULL,
      is_duplicate boolean NOT NULL,
      name text NOT NULL,
      message text NOT NULL,
      PRIMARY KEY (import_id, row_number)
    );

    CREATE INDEX leads_phone ON leads (phone) WHERE NOT deleted;
    CREATE INDEX leads_email ON leads (lower(email)) WHERE NOT deleted;
  `);
}
