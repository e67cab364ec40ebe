// Each index includes every column that a report groups or sums, so that it reads no table rows.
export async function up({runSql}) {
  await runSql(`
    DROP INDEX leads_team_list, leads_owner_list;
    CREATE INDEX leads_team_list ON leads (team_id, created_at, id)
      INCLUDE (owner_id, source, status) WHERE NOT deleted;
    CREATE INDEX leads_owner_list ON leads (owner_id, created_at, id)
      INCLUDE (team_id, source, status) WHERE NOT deleted;
    CREATE INDEX deals_team_report ON deals (team_id, closed_at)
      INCLUDE (owner_id, stage, currency, value, lost_reason) WHERE NOT deleted;
  `);
}
