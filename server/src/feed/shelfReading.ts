import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";
import { postKeys, type Reader } from "../audience";
import { after, type Position } from "../db/paging";
import type { Db } from "../db/schema";
import type { Shelf } from "./shelves";

export interface ShelfQuery {
  shelf: Shelf;
  reader: Reader;
  now: number;
  /** The last place already read. */
  position: Position | null;
  limit: number;
}

const isView = (shelf: Shelf): boolean => shelf === "upcoming" || shelf === "open";
const orderOf = (shelf: Shelf): "asc" | "desc" => (isView(shelf) ? "asc" : "desc");

/** True for an `entry` that is on the shelf now and follows the position. */
export function isShelved({ shelf, now, position }: ShelfQuery): RawBuilder<SqlBool> {
  const follows = after(position, ["entry.at", "entry.postId"], orderOf(shelf));
  // Exactly one upper bound on `at`, so that the index is entered at the right place.
  const start =
    isView(shelf) || (position && position.at <= now) ? follows : sql`entry.at <= ${now}`;
  return sql`entry.shelf = ${shelf} and ${start} and entry."publishAt" <= ${now}
    and coalesce(entry."leavesAt" > ${now}, true)`;
}

/** Ends a query that selects `at` and `id`. */
export function firstInOrder({ shelf, limit }: ShelfQuery): RawBuilder<unknown> {
  return sql.raw(`order by 1 ${orderOf(shelf)}, 2 ${orderOf(shelf)} limit ${limit}`);
}

/** The next places on a shelf: the first few under each of the reader's keys, merged. */
export async function readShelf(
  db: Db,
  query: ShelfQuery,
  filter: Expression<SqlBool> = sql.lit(true),
): Promise<Position[]> {
  const [shelved, first] = [isShelved(query), firstInOrder(query)];
  const runs = postKeys(query.reader).map(
    (key) => sql`select * from (
      select entry.at, entry."postId" as id from "shelfEntries" as entry
      where entry."audienceKey" = ${key} and ${shelved} and ${filter} ${first}
    ) as run`,
  );
  const { rows } = await sql<Position>`${sql.join(runs, sql` union `)} ${first}`.execute(db);
  return rows;
}
