import type { World } from './world';

type Place = Pick<World, 'db'>;

/** The job queue's tables too. */
export async function listTables({ db }: Place): Promise<string[]> {
  const { rows } = await db.$client.query<{ name: string }>(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  return rows.map(({ name }) => name);
}

/** Each table's rows as JSON text. */
async function readTables({ db }: Place, tables: string[]): Promise<Map<string, string>> {
  const selects = tables.map(
    (table) =>
      `select '${table}', coalesce(json_agg(t order by t::text), '[]')::text from ${table} t`,
  );
  const query = {
    name: 'read_tables',
    text: selects.join(' union all '),
    rowMode: 'array',
  } as const;
  return new Map((await db.$client.query<[string, string]>(query)).rows);
}

/** Each place, as `table: text`, where one of the texts is stored. */
export async function tablesHolding(world: Place, texts: string[]): Promise<string[]> {
  const tables = await readTables(world, await listTables(world));
  return [...tables].flatMap(([table, rows]) =>
    texts
      .filter((text) => rows.toLowerCase().includes(text.toLowerCase()))
      .map((text) => `${table}: ${text}`),
  );
}

async function writableColumns({ db }: Place): Promise<Map<string, string>> {
  const text = `
    select format('%I.%I', table_schema, table_name), string_agg(quote_ident(column_name), ',')
    from information_schema.columns where is_generated = 'NEVER' group by 1`;
  return new Map((await db.$client.query<[string, string]>({ text, rowMode: 'array' })).rows);
}

/** Foreign keys are checked at the end of a statement, so within one any order will do. */
function oneStatement(steps: string[]): string {
  return `with ${steps.map((step, index) => `step${index} as (${step})`).join(',')} select`;
}

/** Remembers the whole database as it is now. */
export async function keepState(world: Place) {
  const tables = await listTables(world);
  const columns = await writableColumns(world);
  const kept = await readTables(world, tables);

  const empty = oneStatement(tables.map((table) => `delete from ${table}`));
  const refill = oneStatement(
    tables.map(
      (table, index) => `insert into ${table} (${columns.get(table)}) overriding system value
        select ${columns.get(table)} from json_populate_recordset(null::${table}, $${index + 1})`,
    ),
  );

  return {
    holds: (text: string) => [...kept.values()].some((rows) => rows.includes(text)),

    /** Goes back, and resolves to the tables that had changed. A counted try is no change. */
    async restore(): Promise<string[]> {
      const now = await readTables(world, tables);
      const changed = tables.filter((table) => now.get(table) !== kept.get(table));
      if (changed.length > 0) {
        const values = tables.map((table) => kept.get(table));
        await world.db.$client.query({ name: 'empty_tables', text: empty });
        await world.db.$client.query({ name: 'refill_tables', text: refill, values });
      }
      return changed.filter((table) => table !== 'public.rate_limits');
    },
  };
}
