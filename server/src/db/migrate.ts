import { sql } from "kysely";
import { createAccountTables } from "./migrations/0001-accounts";
import { createMediaTables } from "./migrations/0002-media";
import { createPostTables } from "./migrations/0003-posts";
import { createNotificationTables } from "./migrations/0004-notifications";
import { createPaperworkTables } from "./migrations/0005-paperwork";
import { prepareForCrowds } from "./migrations/0006-crowds";
import { lineUpPostsToIndex } from "./migrations/0007-reindex";
import type { MigrationStep } from "./migrations/step";
import type { AnyDb, Engine } from "./schema";

const STEPS: Record<string, MigrationStep> = {
  "0001-accounts": createAccountTables,
  "0002-media": createMediaTables,
  "0003-posts": createPostTables,
  "0004-notifications": createNotificationTables,
  "0005-paperwork": createPaperworkTables,
  "0006-crowds": prepareForCrowds,
  "0007-reindex": lineUpPostsToIndex,
};

export const MIGRATIONS = Object.keys(STEPS);
export const MIGRATIONS_TABLE = "migrations";

/** The migrations that a store has had: none when it is new. */
export async function appliedMigrations(db: AnyDb): Promise<string[]> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === MIGRATIONS_TABLE)) return [];
  const rows = await db.selectFrom(MIGRATIONS_TABLE).select("name").orderBy("name").execute();
  return rows.map(({ name }) => String(name));
}

export function refuseNewerRelease(what: "store" | "backup", migrations: string[]): void {
  if (migrations.some((name) => !MIGRATIONS.includes(name))) {
    throw new Error(
      `This ${what} was made by a newer release. Install that release, or a later one. Nothing was changed.`,
    );
  }
}

/**
 * Applies those of `wanted` that the store lacks. Kysely's own migrator uses no transaction on SQLite;
 * this runs inside `store.write`, so a crash leaves no half-made table and two servers take turns.
 */
export async function migrate(
  tx: AnyDb,
  engine: Engine,
  wanted: string[] = MIGRATIONS,
): Promise<void> {
  // Byte order on both engines, whatever locale the PostgreSQL database was made with.
  const text = engine === "postgres" ? sql`text collate "C"` : sql`text`;
  await tx.schema
    .createTable(MIGRATIONS_TABLE)
    .ifNotExists()
    .addColumn("name", text, (column) => column.primaryKey())
    .execute();
  const applied = await appliedMigrations(tx);
  refuseNewerRelease("store", applied);
  for (const [name, step] of Object.entries(STEPS)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await step(tx, text);
    await tx.insertInto(MIGRATIONS_TABLE).values({ name }).execute();
  }
}
