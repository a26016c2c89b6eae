import { matchesByPrefix, searchWords } from "@tribal-news/contract";
import { type RawBuilder, sql, type SqlBool } from "kysely";
import { postKeys } from "../audience";
import type { Position } from "../db/paging";
import type { Db } from "../db/schema";
import { firstInOrder, isShelved, readShelf, type ShelfQuery } from "./shelfReading";

/** From this many posts on, reading the shelf in order fills a page sooner than visiting each. */
const COMMON = 1000;
/** Only the longest few words are counted, since they are the likeliest to be rare. */
const WORDS_COUNTED = 4;
const LAST_CHARACTER = "\u{10ffff}";

function postsHolding(word: string): RawBuilder<unknown> {
  const last = matchesByPrefix(word) ? word + LAST_CHARACTER : word;
  return sql`select "postId" from "postWords" where word between ${word} and ${last}`;
}

/** Folded words hold only letters and digits, so none can act as a wildcard. */
function holdsAll(words: string[]): RawBuilder<SqlBool> {
  if (words.length === 0) return sql.lit(true);
  const tests = words.map(
    (word) => sql`words like ${`% ${word}${matchesByPrefix(word) ? "" : " "}%`}`,
  );
  return sql`(select ${sql.join(tests, sql` and `)} from "postWordLists" as list
    where list."postId" = entry."postId")`;
}

async function findRareWord(db: Db, words: string[]): Promise<string | undefined> {
  const counts = words.map(
    (word, index) => sql`select ${sql.lit(index)} as place, count(*) as posts
      from (${postsHolding(word)} order by word limit ${sql.lit(COMMON)}) as sample`,
  );
  const { rows } = await sql<{ place: number; posts: number }>`
    ${sql.join(counts, sql` union all `)} order by posts limit 1`.execute(db);
  const [rarest] = rows;
  return rarest && rarest.posts < COMMON ? words[rarest.place] : undefined;
}

/** The next places on a shelf whose posts hold every word of `q`. */
export async function searchShelf(db: Db, query: ShelfQuery, q: string): Promise<Position[]> {
  const words = searchWords(q).sort((a, b) => b.length - a.length);
  if (words.length === 0) return [];
  const rare = await findRareWord(db, words.slice(0, WORDS_COUNTED));
  if (rare === undefined) return readShelf(db, query, holdsAll(words));

  // Given a join or the whole table, a planner without statistics walks the shelf for each post.
  // Neither engine looks past a limit, so this one makes both find the entries by their post.
  const entriesOfHit = sql`select * from "shelfEntries" where "postId" = hit."postId"
    limit ${sql.lit(Number.MAX_SAFE_INTEGER)}`;
  const { rows } = await sql<Position>`
    with found as materialized (
      select hit."postId" as id, (
        select entry.at from (${entriesOfHit}) as entry
        where entry."audienceKey" in (${sql.join(postKeys(query.reader))})
          and ${isShelved(query)} and ${holdsAll(words.filter((word) => word !== rare))}
        limit 1) as at
      from (${postsHolding(rare)}) as hit)
    select distinct at, id from found where at is not null ${firstInOrder(query)}`.execute(db);
  return rows;
}
