import { Kysely, sql } from "kysely";
import { migrate, MIGRATIONS_TABLE } from "../db/migrate";
import type { AnyDb } from "../db/schema";
import { sqliteDialect } from "../db/sqlite";

export interface Table {
  name: string;
  primaryKey: string[];
}

const ROWS_AT_ONCE = 500;

/**
 * The tables that these migrations make, each after those that it refers to. They are read from a
 * scratch database, which serves both engines and leaves out whatever else shares the real one.
 */
export async function tablesOf(migrations: string[]): Promise<Table[]> {
  const scratch: AnyDb = new Kysely({ dialect: sqliteDialect(":memory:") });
  await migrate(scratch, "sqlite", migrations);
  const names = async (query: ReturnType<typeof sql>): Promise<string[]> =>
    (await query.execute(scratch)).rows.map((row) => (row as { name: string }).name);

  const tables: Table[] = [];
  const seen = new Set([MIGRATIONS_TABLE]);
  async function add(name: string): Promise<void> {
    if (seen.has(name)) return;
    seen.add(name);
    const parents = await names(sql`select "table" as name from pragma_foreign_key_list(${name})`);
    for (const parent of parents) await add(parent);
    const keys = sql`select name from pragma_table_info(${name}) where pk order by pk`;
    tables.push({ name, primaryKey: await names(keys) });
  }
  for (const { name } of await scratch.introspection.getTables()) await add(name);
  await scratch.destroy();
  return tables;
}

/** Every row of a table in the order of its key, a few at a time. */
export async function* readRows(
  db: AnyDb,
  { name, primaryKey }: Table,
): AsyncGenerator<Record<string, unknown>> {
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const fromTheStart = db.selectFrom(name).selectAll().orderBy(key).limit(ROWS_AT_ONCE);
  for (let rows = await fromTheStart.execute(); rows.length > 0;) {
    yield* rows;
    const last = sql.join(primaryKey.map((column) => rows.at(-1)?.[column]));
    rows = await fromTheStart.where(sql<boolean>`(${key}) > (${last})`).execute();
  }
}

export async function insertRows(
  tx: AnyDb,
  table: string,
  rows: Record<string, unknown>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await tx
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_AT_ONCE))
      .execute();
  }
}
