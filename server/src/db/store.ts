import { EventEmitter } from "node:events";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { Kysely, sql } from "kysely";
import type { Settings } from "../settings";
import { announcedIn, type Change } from "./changes";
import { migrate } from "./migrate";
import { postgresDialect } from "./postgres";
import type { Db, Tables, Tx } from "./schema";
import { sqliteDialect } from "./sqlite";

export type Engine = "sqlite" | "postgres";

export interface Store {
  engine: Engine;
  /** For reads. Inside `write`, use its `tx` instead: SQLite has one connection and would wait for ever. */
  db: Db;
  /** Runs `work` in a transaction. Writes take turns on both engines, so check-then-write is safe. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  changes: EventEmitter<{ change: [Change] }>;
  close(): Promise<void>;
}

const WRITE_LOCK = 1;

export async function openStore(
  { dataDir, databaseUrl }: Pick<Settings, "dataDir" | "databaseUrl">,
  sqlitePath: string = join(dataDir, "community.sqlite"),
): Promise<Store> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const engine = databaseUrl ? "postgres" : "sqlite";
  const db = new Kysely<Tables>({
    dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(sqlitePath),
  });
  await migrate(db, engine);
  const changes: Store["changes"] = new EventEmitter();

  async function write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const { result, announced } = await db.transaction().execute(async (tx) => {
      if (engine === "postgres") await sql`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(tx);
      return { result: await work(tx), announced: announcedIn(tx) };
    });
    for (const change of announced) changes.emit("change", change);
    return result;
  }

  return { engine, db, write, changes, close: () => db.destroy() };
}
