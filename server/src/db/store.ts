import { takingTurns } from "@tribal-news/contract";
import { EventEmitter } from "node:events";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { Kysely, sql } from "kysely";
import type { Settings } from "../settings";
import { announcedIn, type Change } from "./changes";
import { migrate } from "./migrate";
import { openPool, postgresDialect } from "./postgres";
import { ChangeRelay } from "./relay";
import { type Db, type Engine, type Tables, type Tx, untyped } from "./schema";
import { sqliteDialect } from "./sqlite";

export interface Store {
  engine: Engine;
  /** For reads. Inside `write`, use its `tx` instead: SQLite has one connection and would wait for ever. */
  db: Db;
  /** Runs `work` in a transaction. Writes take turns on both engines, so check-then-write is safe. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** What this server and, on PostgreSQL, every other has committed. */
  changes: EventEmitter<{ change: [Change] }>;
  /** How many queries are in line for a connection to PostgreSQL. */
  backlog(): number;
  close(): Promise<void>;
}

export type StoreLocation = Pick<Settings, "dataDir" | "databaseUrl">;

const WRITE_LOCK = 1;

export const sqlitePathIn = (dataDir: string): string => join(dataDir, "community.sqlite");

/** Connects to the store as it is, with no migration. */
export async function connectStore(
  { dataDir, databaseUrl }: StoreLocation,
  sqlitePath: string = sqlitePathIn(dataDir),
): Promise<Store> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const changes: Store["changes"] = new EventEmitter();
  const emit = (change: Change): void => void changes.emit("change", change);
  const relay = databaseUrl ? new ChangeRelay(databaseUrl, emit) : null;
  await relay?.start();
  const engine = databaseUrl ? "postgres" : "sqlite";
  const pool = databaseUrl ? openPool(databaseUrl) : null;
  const db = new Kysely<Tables>({
    dialect: pool ? postgresDialect(pool) : sqliteDialect(sqlitePath),
  });

  async function commit<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    const { result, announced } = await db.transaction().execute(async (tx) => {
      if (engine === "postgres") await sql`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(tx);
      const outcome = { result: await work(tx), announced: announcedIn(tx) };
      await relay?.send(tx, outcome.announced);
      return outcome;
    });
    announced.forEach(emit);
    return result;
  }

  // Writers wait here rather than at the lock, where they would hold the connections that readers need.
  const inTurn = takingTurns();
  const write: Store["write"] = (work) => inTurn(() => commit(work));

  async function close(): Promise<void> {
    // Lets the writes that are in line finish first.
    await inTurn(async () => {});
    await Promise.all([relay?.close(), db.destroy()]);
  }

  return { engine, db, write, changes, backlog: () => pool?.waitingCount ?? 0, close };
}

/** Connects to the store, making it or bringing it up to this release first. */
export async function openStore(location: StoreLocation, sqlitePath?: string): Promise<Store> {
  const store = await connectStore(location, sqlitePath);
  try {
    await store.write((tx) => migrate(untyped(tx), store.engine));
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
