export async function up({runSql}) {
  await runSql(`
    CREATE TABLE notifications (
      id uuid PRIMARY KEY,
      team_id uuid NOT NULL REFERENCES teams,
      user_id uuid NOT NULL REFERENCES users,
      kind text NOT NULL CHECK (kind IN ('new_lead', 'deal_update', 'new_enquiry')),
      record_type text NOT NULL CHECK (record_type IN ('lead', 'deal', 'enquiry')),
      record_id uuid,
      title text NOT NULL,
      body text NOT NULL,
      phone text,
      read boolean NOT NULL DEFAULT false,
      at timestamptz(3) NOT NULL,
      change_version bigint NOT NULL,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL
    );
    CREATE INDEX notifications_user_sync ON notifications (user_id, change_version, id);
    CREATE INDEX notifications_user_list ON notifications (user_id, at, id);
  `);
}
