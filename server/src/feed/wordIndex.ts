import type { Tx } from "../db/schema";

/** Well under both engines' limits on parameters. */
const WORDS_IN_STATEMENT = 1000;

export const toWordList = (words: string[]): string => ` ${words.join(" ")} `;

function* batchesOf(words: string[]): Generator<string[]> {
  for (let start = 0; start < words.length; start += WORDS_IN_STATEMENT) {
    yield words.slice(start, start + WORDS_IN_STATEMENT);
  }
}

/** Makes a post findable by exactly `words`, writing only those that differ from before. */
export async function indexWords(tx: Tx, postId: string, words: string[]): Promise<void> {
  const list = toWordList(words);
  const earlier = await tx
    .selectFrom("postWordLists")
    .select("words")
    .where("postId", "=", postId)
    .executeTakeFirst();
  if (earlier?.words === list) return;

  const stale = new Set(earlier?.words.match(/[^ ]+/g));
  const added = words.filter((word) => !stale.delete(word));
  for (const batch of batchesOf([...stale])) {
    await tx
      .deleteFrom("postWords")
      .where("word", "in", batch)
      .where("postId", "=", postId)
      .execute();
  }
  for (const batch of batchesOf(added)) {
    const rows = batch.map((word) => ({ word, postId }));
    await tx.insertInto("postWords").values(rows).execute();
  }
  await tx
    .insertInto("postWordLists")
    .values({ postId, words: list })
    .onConflict((conflict) => conflict.column("postId").doUpdateSet({ words: list }))
    .execute();
}
