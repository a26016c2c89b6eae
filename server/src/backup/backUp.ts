import { randomUUID } from "node:crypto";
import { existsSync, statSync } from "node:fs";
import { readFile, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { sql } from "kysely";
import { appliedMigrations, refuseNewerRelease } from "../db/migrate";
import { type AnyDb, untyped } from "../db/schema";
import { connectStore, sqlitePathIn, type Store, type StoreLocation } from "../db/store";
import { mediaFolders, moveDurably } from "../media/folders";
import { RELEASE } from "../release";
import { type Entry, readArchive, writeArchive } from "./archive";
import {
  filePath,
  FORMAT,
  MANIFEST,
  type Manifest,
  type Progress,
  recordsEntry,
  type Tally,
} from "./format";
import { readRows, type Table, tablesOf } from "./tables";

export interface BackupResult extends Tally {
  /** Keys of files that have a record and were not on the disk. */
  missingFiles: string[];
}

const PART_LENGTH = 2 * 1024 * 1024;

async function* recordsOf(db: AnyDb, table: Table, tally: Tally): AsyncGenerator<Entry> {
  let [part, length, lines] = [1, 0, [] as string[]];
  for await (const row of readRows(db, table)) {
    const line = JSON.stringify(row);
    lines.push(line);
    tally.records++;
    if ((length += line.length) < PART_LENGTH) continue;
    yield recordsEntry(table.name, part++, lines);
    [length, lines] = [0, []];
  }
  if (lines.length > 0) yield recordsEntry(table.name, part, lines);
}

async function* contentsOf(
  store: Store,
  originals: string,
  result: BackupResult,
): AsyncGenerator<Entry> {
  const migrations = await appliedMigrations(untyped(store.db));
  if (migrations.length === 0) throw new Error("That database holds no store to back up.");
  refuseNewerRelease("store", migrations);
  const createdAt = new Date().toISOString();
  const manifest: Manifest = { format: FORMAT, release: RELEASE, createdAt, migrations };
  yield { path: MANIFEST, bytes: Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`) };

  const copied = new Set<string>();
  async function* filesOf(db: Store["db"]): AsyncGenerator<Entry> {
    result.missingFiles = [];
    for (const { key } of await db.selectFrom("media").select("key").orderBy("key").execute()) {
      if (copied.has(key)) continue;
      const bytes = await readFile(join(originals, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "ENOENT") throw error;
        result.missingFiles.push(key);
      });
      if (!bytes) continue;
      copied.add(key);
      result.files++;
      yield { path: filePath(key), bytes };
    }
  }

  // Files never change, so nearly all are copied before the snapshot. That keeps it short, and
  // leaves the server no time to delete a file that the snapshot still names.
  yield* filesOf(store.db);
  const snapshot = await store.db
    .startTransaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute();
  try {
    if (store.engine === "postgres") {
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(snapshot);
    }
    if ((await appliedMigrations(untyped(snapshot))).length !== migrations.length) {
      throw new Error("The store was upgraded during the backup. Run it again.");
    }
    yield* filesOf(snapshot);
    for (const table of await tablesOf(migrations)) {
      yield* recordsOf(untyped(snapshot), table, result);
    }
  } finally {
    await snapshot.rollback().execute();
  }
}

async function isReplaceable(file: string): Promise<boolean> {
  if (!existsSync(file)) return true;
  const existing = statSync(file);
  if (!existing.isFile() || existing.size === 0) return existing.isFile();
  const entries = readArchive(file);
  const first = await entries.next().catch(() => null);
  await entries.return(null);
  return first?.value?.path === MANIFEST;
}

/** Writes every record and file to one archive, as they stood at one moment, while servers run. */
export async function backUp(
  location: StoreLocation,
  file: string,
  progress: Progress = () => {},
): Promise<BackupResult> {
  if (!location.databaseUrl && !existsSync(sqlitePathIn(location.dataDir))) {
    throw new Error(`There is no store in ${location.dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (!(await isReplaceable(file))) {
    throw new Error(`${file} exists and is not a backup. Choose another name.`);
  }
  const result: BackupResult = { records: 0, files: 0, bytes: 0, missingFiles: [] };
  const store = await connectStore(location);
  async function* counted(): AsyncGenerator<Entry> {
    for await (const entry of contentsOf(store, mediaFolders(location.dataDir).originals, result)) {
      result.bytes += entry.bytes.length;
      progress("Backing up", result);
      yield entry;
    }
  }
  const unfinished = `${file}.${randomUUID()}.part`;
  try {
    await writeArchive(unfinished, counted());
    await moveDurably(unfinished, file);
  } finally {
    await store.close();
    await rm(unfinished, { force: true });
  }
  return result;
}
