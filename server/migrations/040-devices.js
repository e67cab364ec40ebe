export async function up({runSql}) {
  await runSql(`
    CREATE TABLE devices (
      session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
      push_token text NOT NULL,
      platform text NOT NULL CHECK (platform IN ('android', 'ios')),
      registered_at timestamptz(3) NOT NULL
    );
    CREATE INDEX notifications_expiry ON notifications (at);
  `);
}
