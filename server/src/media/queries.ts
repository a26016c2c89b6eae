import type { Selectable } from "kysely";
import { postVisibleTo, type Reader } from "../audience";
import type { Db, Tables } from "../db/schema";
import type { HolderType } from "../db/tables/media";

export type MediaRow = Selectable<Tables["media"]>;

/** Looks files up by key, whoever may see them. */
export async function loadMedia(db: Db, keys: string[]): Promise<Map<string, MediaRow>> {
  if (keys.length === 0) return new Map();
  const rows = await db.selectFrom("media").selectAll().where("key", "in", keys).execute();
  return new Map(rows.map((row) => [row.key, row]));
}

/** The kinds of record that a role opens whoever they belong to. */
const OPENED_BY_ROLE: Record<string, HolderType[] | undefined> = {
  admin: ["post", "submission", "request", "ticket"],
  support: ["ticket"],
};

/** A file is as visible as a record that holds it. Until one does, only its uploader sees it. */
export async function findVisibleFile(
  db: Db,
  reader: Reader,
  key: string,
): Promise<MediaRow | null> {
  const openTypes: HolderType[] = ["community", ...((reader && OPENED_BY_ROLE[reader.role]) ?? [])];
  const holds = db.selectFrom("mediaHolds").select("mediaKey").where("mediaKey", "=", key);
  const openHolds = holds.where((eb) =>
    eb.or([eb("holderType", "in", openTypes), ...(reader ? [eb("ownerId", "=", reader.id)] : [])]),
  );
  const visiblePosts = db
    .selectFrom("posts")
    .select("posts.id")
    .where(
      "posts.id",
      "in",
      holds.clearSelect().select("holderId").where("holderType", "=", "post"),
    )
    .where(postVisibleTo(reader));
  const row = await db
    .selectFrom("media")
    .selectAll()
    .where("key", "=", key)
    .where((eb) =>
      eb.or([
        eb.exists(openHolds),
        eb.exists(visiblePosts),
        ...(reader ? [eb("uploaderId", "=", reader.id).and(eb.not(eb.exists(holds)))] : []),
      ]),
    )
    .executeTakeFirst();
  return row ?? null;
}
