import type { Kysely, Transaction } from "kysely";
import type { AccountTables } from "./tables/accounts";
import type { MediaTables } from "./tables/media";
import type { NotificationTables } from "./tables/notifications";
import type { PaperworkTables } from "./tables/paperwork";
import type { PostTables } from "./tables/posts";

export interface Tables
  extends AccountTables, MediaTables, PostTables, NotificationTables, PaperworkTables {}

/** Anything that can be read from, a transaction included. */
export type Db = Kysely<Tables>;
/** The transaction given by `store.write`. A function that writes takes this. */
export type Tx = Transaction<Tables>;

export type Engine = "sqlite" | "postgres";

/** For migrations and backups, which work on the tables of any release. */
export type AnyDb = Kysely<Record<string, Record<string, unknown>>>;
export const untyped = (db: Db): AnyDb => db as unknown as AnyDb;
