export async function up({runSql}) {
  await runSql(`
    CREATE TABLE media (
      name text PRIMARY KEY,
      content_type text NOT NULL,
      uploader_id uuid REFERENCES users,
      access text CHECK (access IN ('public', 'members', 'lead', 'deal')),
      -- A row outlives its purged record until the media job has removed the file.
      lead_id uuid REFERENCES leads ON DELETE SET NULL,
      deal_id uuid REFERENCES deals ON DELETE SET NULL,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      expires_at timestamptz(3),
      CONSTRAINT media_expiry CHECK ((access IS NULL) = (expires_at IS NOT NULL))
    );
    CREATE INDEX media_lead ON media (lead_id) WHERE lead_id IS NOT NULL;
    CREATE INDEX media_deal ON media (deal_id) WHERE deal_id IS NOT NULL;
    CREATE INDEX media_unattached ON media (expires_at) WHERE expires_at IS NOT NULL;
    CREATE INDEX media_orphaned ON media (name)
      WHERE access IN ('lead', 'deal') AND lead_id IS NULL AND deal_id IS NULL;
  `);
}
