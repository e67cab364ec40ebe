export async function up({runSql}) {
  await runSql(`
    ALTER TABLE products ADD COLUMN description text NOT NULL DEFAULT '';

    CREATE TABLE resources (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      title text NOT NULL CHECK (title <> ''),
      "group" text NOT NULL CHECK ("group" IN ('products', 'projects')),
      kind text NOT NULL CHECK (kind IN ('pdf', 'link', 'video')),
      url text NOT NULL CHECK (url <> ''),
      public boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
  `);
}
