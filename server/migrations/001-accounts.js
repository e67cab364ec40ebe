export async function up({runSql}) {
  await runSql(`
    CREATE TABLE organization (
      id integer PRIMARY KEY DEFAULT 1 CHECK (id = 1),
      name text NOT NULL CHECK (name <> ''),
      region text NOT NULL CHECK (region ~ '^[A-Z]{2}$'),
      time_zone text NOT NULL,
      currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
      store_url text,
      support_contact text,
      privacy_url text,
      sync_epoch uuid NOT NULL DEFAULT gen_random_uuid()
    );
    INSERT INTO organization (name, region, time_zone, currency)
      VALUES ('Sunward', 'AU', 'Australia/Sydney', 'AUD');

    CREATE TABLE teams (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL CHECK (name <> ''),
      change_version bigint NOT NULL DEFAULT 0,
      purged_version bigint NOT NULL DEFAULT 0
    );
    CREATE UNIQUE INDEX teams_name ON teams (lower(name));

    CREATE TABLE users (
      id uuid PRIMARY KEY,
      team_id uuid NOT NULL REFERENCES teams,
      email text NOT NULL CONSTRAINT users_email UNIQUE,
      name text NOT NULL CHECK (name <> ''),
      role text NOT NULL CHECK (role IN ('rep', 'partner', 'manager')),
      active boolean NOT NULL DEFAULT true,
      is_admin boolean NOT NULL DEFAULT false,
      notify_new_leads boolean NOT NULL DEFAULT true,
      notify_deal_updates boolean NOT NULL DEFAULT true,
      password_hash text,
      change_version bigint NOT NULL,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL
    );
    CREATE INDEX users_team_sync ON users (team_id, change_version, id);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX sessions_user ON sessions (user_id);

    CREATE TABLE refresh_tokens (
      token_hash text PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      predecessor_hash text
    );
    CREATE INDEX refresh_tokens_session ON refresh_tokens (session_id);

    -- The layout is rate-limiter-flexible's. Losing the counters in a crash is harmless.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
}
