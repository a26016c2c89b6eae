import { existsSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { appliedMigrations, migrate, MIGRATIONS_TABLE, refuseNewerRelease } from "../db/migrate";
import { type AnyDb, untyped } from "../db/schema";
import { connectStore, type StoreLocation } from "../db/store";
import { makeFolder, mediaFolders, moveDurably } from "../media/folders";
import { damaged, type Entry, readArchive } from "./archive";
import {
  fileKeyIn,
  type Manifest,
  manifestIn,
  type Progress,
  rowsIn,
  tableIn,
  type Tally,
} from "./format";
import { insertRows, tablesOf } from "./tables";

interface Visitor {
  manifest(manifest: Manifest): Promise<unknown>;
  file?(key: string, entry: Entry): Promise<void>;
  rows?(table: string, rows: Record<string, unknown>[]): Promise<void>;
}

async function walk(
  file: string,
  visitor: Visitor,
  report: (tally: Tally) => void,
): Promise<Tally> {
  const tally: Tally = { records: 0, files: 0, bytes: 0 };
  let tables: string[] | undefined;
  for await (const entry of readArchive(file)) {
    const [key, table] = [fileKeyIn(entry.path), tableIn(entry.path)];
    if (!tables) {
      const manifest = manifestIn(entry);
      await visitor.manifest(manifest);
      tables = (await tablesOf(manifest.migrations)).map(({ name }) => name);
    } else if (key) {
      await visitor.file?.(key, entry);
      tally.files++;
    } else if (table && tables.includes(table)) {
      const rows = rowsIn(entry);
      await visitor.rows?.(table, rows);
      tally.records += rows.length;
    } else {
      throw damaged(`${entry.path} does not belong in it`);
    }
    tally.bytes += entry.bytes.length;
    report(tally);
  }
  if (tally.records === 0) throw damaged("it holds no records");
  return tally;
}

/** A store that has only been started is empty: every record is made by an account, and one always stays. */
async function dropEmptyStore(tx: AnyDb): Promise<void> {
  const applied = await appliedMigrations(tx);
  if (applied.length === 0) return;
  refuseNewerRelease("store", applied);
  if (await tx.selectFrom("users").select("id").limit(1).executeTakeFirst()) {
    throw new Error(
      "This store is not empty. Restore into a new DATA_DIR, or a new database. Nothing was changed.",
    );
  }
  for (const { name } of (await tablesOf(applied)).reverse()) {
    await tx.schema.dropTable(name).execute();
  }
  await tx.schema.dropTable(MIGRATIONS_TABLE).execute();
}

/** Checks the whole archive, then fills an empty store from it in one transaction. */
export async function restore(
  location: StoreLocation,
  file: string,
  progress: Progress = () => {},
): Promise<Tally> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  await walk(
    file,
    { manifest: async ({ migrations }) => refuseNewerRelease("backup", migrations) },
    (tally) => progress("Checking", tally),
  );

  const { originals } = mediaFolders(location.dataDir);
  const unfinished = join(originals, "restoring.part");
  const added = new Set<string>();
  const store = await connectStore(location);

  const fill = (tx: AnyDb): Visitor => ({
    async manifest({ migrations }) {
      await dropEmptyStore(tx);
      await makeFolder(originals);
      await migrate(tx, store.engine, migrations);
      // Migrations add rows of their own, such as the built-in groups, which the backup also holds.
      for (const { name } of await tablesOf(migrations)) await tx.deleteFrom(name).execute();
    },
    async file(key, { bytes }) {
      if (!existsSync(join(originals, key))) added.add(key);
      await writeFile(unfinished, bytes, { mode: 0o600 });
      await moveDurably(unfinished, join(originals, key));
    },
    rows: (table, rows) => insertRows(tx, table, rows),
  });

  try {
    const { tally, kept } = await store.write(async (tx) => {
      if (store.engine === "postgres") {
        await sql`set local idle_in_transaction_session_timeout = 0`.execute(tx);
      }
      const walked = await walk(file, fill(untyped(tx)), (soFar) => progress("Restoring", soFar));
      await migrate(untyped(tx), store.engine);
      if (store.engine === "postgres") await sql`analyze`.execute(tx);
      return { tally: walked, kept: await tx.selectFrom("media").select("key").execute() };
    });
    for (const { key } of kept) added.delete(key);
    return tally;
  } finally {
    // All that a failed restore wrote, or else the files that were deleted during the backup.
    for (const key of added) await rm(join(originals, key), { force: true });
    await rm(unfinished, { force: true });
    await store.close();
  }
}
