import { setImmediate as nextTurn } from "node:timers/promises";
import { wordsOfPost } from "@tribal-news/contract";
import type { FastifyInstance } from "fastify";
import { touchFeed } from "../community/queries";
import type { Tx } from "../db/schema";
import { loadPosts } from "../posts/queries";
import { indexWords } from "./wordIndex";

/** Few enough that an alert never waits long for its turn to write. */
const POSTS_AT_ONCE = 20;

async function reindexSome(tx: Tx): Promise<boolean> {
  const rows = await tx.selectFrom("postsToIndex").select("postId").limit(POSTS_AT_ONCE).execute();
  const ids = rows.map(({ postId }) => postId);
  if (ids.length === 0) return false;
  for (const post of await loadPosts(tx, ids)) await indexWords(tx, post.id, wordsOfPost(post));
  await tx.deleteFrom("postsToIndex").where("postId", "in", ids).execute();
  await touchFeed(tx);
  return true;
}

/** Brings the posts that a migration lined up under today's rules for search. */
export async function reindexPosts({ store, jobs }: FastifyInstance): Promise<void> {
  while (!jobs.isStopping && (await store.write(reindexSome))) await nextTurn();
}
