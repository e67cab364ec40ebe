export async function up({runSql}) {
  await runSql(`
    CREATE TABLE products (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL CHECK (name <> ''),
      category text NOT NULL CHECK (category <> ''),
      -- json keeps the order of the keys; jsonb would sort them.
      specs json NOT NULL DEFAULT '{}' CHECK (json_typeof(specs) = 'object'),
      image_paths text[] NOT NULL DEFAULT '{}',
      video_urls text[] NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
  `);
}
