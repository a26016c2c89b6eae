import { type Post, toIso, type VisiblePosts } from "@tribal-news/contract";
import { groupIdsOf, postVisibleTo, type Reader } from "../audience";
import type { Db } from "../db/schema";
import type { PostRow } from "../db/tables/posts";
import { notFound } from "../http/refusal";
import { loadMedia } from "../media/queries";
import { findPin } from "./pin";
import { toPost } from "./present";
import { imagesOf, isLive, type StoredPost } from "./stored";

async function completePosts(db: Db, ids: string[], rows: PostRow[], now: number): Promise<Post[]> {
  if (rows.length === 0) return [];
  const groups = await db
    .selectFrom("postAudiences")
    .innerJoin("groups", "groups.id", "postAudiences.audienceKey")
    .select(["postId", "groups.id", "groups.name"])
    .where("postId", "in", ids)
    .orderBy("groups.id")
    .execute();
  const fileKeys = rows.flatMap((row) =>
    imagesOf(row)
      .map((image) => image.key)
      .concat(row.documentKey ?? []),
  );
  const files = await loadMedia(db, fileKeys);
  const livePins = rows.filter((row) => row.pinned && isLive(row, now));
  const pin = livePins.length > 0 ? await findPin(db, now) : null;
  for (const row of livePins) if (row.id !== pin?.id) row.pinned = 0;

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids
    .flatMap((id) => rowsById.get(id) ?? [])
    .map((row) =>
      toPost(row, { now, files, groups: groups.filter((group) => group.postId === row.id) }),
    );
}

/** Whole posts in the order of `ids`, whoever may see them. */
export async function loadPosts(db: Db, ids: string[]): Promise<Post[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom("posts").selectAll().where("id", "in", ids).execute();
  return completePosts(db, ids, rows, Date.now());
}

/** Those of `ids` that the reader may see, whole and in the same order. */
export async function loadVisiblePosts(
  db: Db,
  reader: Reader,
  ids: string[],
  now: number = Date.now(),
): Promise<Post[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("posts")
    .selectAll()
    .where("id", "in", ids)
    .where(postVisibleTo(reader, now))
    .execute();
  return completePosts(db, ids, rows, now);
}

export async function loadPost(db: Db, id: string): Promise<Post> {
  const [post] = await loadPosts(db, [id]);
  if (!post) throw notFound();
  return post;
}

export async function findVisiblePost(db: Db, reader: Reader, id: string): Promise<Post | null> {
  const [post] = await loadVisiblePosts(db, reader, [id]);
  return post ?? null;
}

export async function checkPosts(db: Db, reader: Reader, ids: string[]): Promise<VisiblePosts> {
  if (ids.length === 0) return { ids, edits: {} };
  const rows = await db
    .selectFrom("posts")
    .select(["id", "editedAt"])
    .where("id", "in", ids)
    .where(postVisibleTo(reader))
    .execute();
  const visible = new Set(rows.map((row) => row.id));
  const edits = rows.flatMap(({ id, editedAt }) => (editedAt ? [[id, toIso(editedAt)]] : []));
  return { ids: ids.filter((id) => visible.has(id)), edits: Object.fromEntries(edits) };
}

export async function loadStoredPost(db: Db, id: string): Promise<StoredPost> {
  const row = await db
    .selectFrom("posts")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notFound);
  const aims = await db.selectFrom("postAudiences").selectAll().where("postId", "=", id).execute();
  return { row, audienceGroupIds: groupIdsOf(aims.map((aim) => aim.audienceKey)) };
}
