import { type Page, type PeopleQuery, searchWords, type User, z } from "@tribal-news/contract";
import { type Expression, sql, type SqlBool } from "kysely";
import { toUsers } from "../accounts/users";
import { pageFrom, readCursor, toPage } from "../db/paging";
import type { Db } from "../db/schema";

const sortKeySchema = z.string().regex(/^[0-9a-f-]+$/);

function matching(q: string): Expression<SqlBool> {
  // Dots and digits tell addresses apart, so an address is matched as typed.
  if (q.includes("@")) {
    return sql`email like ${`%${q.toLowerCase().replace(/[!%_]/g, "!$&")}%`} escape '!'`;
  }
  const tests = searchWords(q).map((word) => sql`"searchText" like ${`%${word}%`}`);
  return tests.length > 0 ? sql`${sql.join(tests, sql` and `)}` : sql.lit(q === "");
}

/** Those in no group first, since they are waiting for the band office; then by name. */
export async function listPeople(
  db: Db,
  { q = "", role, cursor }: PeopleQuery,
): Promise<Page<User>> {
  const rows = await db
    .selectFrom("users")
    .selectAll()
    .where((eb) => eb.and(role ? { role } : {}))
    .where(matching(q))
    .$call(pageFrom(readCursor(cursor, sortKeySchema), ["hasGroup", "sortKey"], "asc"))
    .execute();
  const page = toPage(rows, (row) => ({ at: row.hasGroup, id: row.sortKey }));
  return { ...page, items: await toUsers(db, page.items) };
}
