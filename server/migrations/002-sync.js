export async function up({runSql}) {
  await runSql(`
    CREATE TABLE sync_removals (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      team_id uuid NOT NULL REFERENCES teams,
      user_id uuid NOT NULL REFERENCES users,
      audience text NOT NULL CHECK (audience IN ('owner', 'owner_and_managers', 'user', 'team')),
      record_type text NOT NULL,
      record_id uuid NOT NULL,
      change_version bigint NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX sync_removals_team_sync ON sync_removals (team_id, change_version, id);
    CREATE INDEX sync_removals_record ON sync_removals (record_id);

    CREATE TABLE idempotency_keys (
      user_id uuid NOT NULL REFERENCES users,
      key text NOT NULL,
      request_hash text NOT NULL,
      response json NOT NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, key)
    );

    -- The layout is that of the socket.io adapter, for messages too large for NOTIFY.
    CREATE UNLOGGED TABLE socket_io_attachments (
      id bigserial PRIMARY KEY,
      created_at timestamptz NOT NULL DEFAULT now(),
      payload bytea
    );
  `);
}
