import type { World } from './world';

/** The whole database as text, by table, the job queue's tables included. */
export async function readEveryTable({ db }: Pick<World, 'db'>): Promise<Record<string, string>> {
  const { rows: tables } = await db.$client.query<{ name: string }>(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const selects = tables.map(
    ({ name }) => `select '${name}' as name, string_agg(line, E'\\n' order by line) as text
      from (select to_jsonb(each_row)::text as line from ${name} each_row) lines`,
  );
  const { rows } = await db.$client.query<{ name: string; text: string | null }>(
    selects.join(' union all '),
  );
  return Object.fromEntries(rows.map(({ name, text }) => [name, text ?? '']));
}

/** Each place, as `table: text`, where one of the texts is stored. */
export async function tablesHolding(world: Pick<World, 'db'>, texts: string[]): Promise<string[]> {
  return Object.entries(await readEveryTable(world)).flatMap(([table, rows]) =>
    texts
      .filter((text) => rows.toLowerCase().includes(text.toLowerCase()))
      .map((text) => `${table}: ${text}`),
  );
}
