export async function up({runSql}) {
  await runSql(`
    CREATE TABLE password_codes (
      user_id uuid PRIMARY KEY REFERENCES users,
      code_hash text NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
  `);
}
