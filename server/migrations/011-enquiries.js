export async function up({runSql}) {
  await runSql(`
    CREATE TABLE enquiries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reference text NOT NULL UNIQUE,
      kind text NOT NULL CHECK (kind IN ('enquiry', 'quote')),
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'converted', 'closed')),
      name text NOT NULL CHECK (name <> ''),
      phone text,
      email text,
      message text NOT NULL DEFAULT '',
      product_id uuid REFERENCES products ON DELETE SET NULL,
      -- The name when the enquiry arrived; it outlives a rename or removal of the product.
      product_name text,
      quantity integer CHECK (quantity >= 1),
      postcode text,
      lead_id uuid REFERENCES leads ON DELETE SET NULL,
      idempotency_key text UNIQUE,
      request_hash text,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CHECK (phone IS NOT NULL OR email IS NOT NULL)
    );
    CREATE INDEX enquiries_queue ON enquiries (status, created_at, id);
    CREATE INDEX enquiries_product ON enquiries (product_id);
    CREATE INDEX enquiries_lead ON enquiries (lead_id);
  `);
}
