import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { DAY } from "@tribal-news/contract";
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from "kysely";
import type { Db, Tables } from "../db/schema";
import type { Store } from "../db/store";
import { makeFolder, type MediaFolders, removeFromDisk } from "./folders";
import { loadMedia } from "./queries";

const UNHELD_LIFE_MS = 30 * DAY;
const BATCH = 200;

/** Ends an upload, however it went: its file stays only if its record was saved. */
export async function settleUpload(db: Db, folders: MediaFolders, key: string): Promise<void> {
  if ((await loadMedia(db, [key])).size === 0) await removeFromDisk(folders, key);
  await rm(join(folders.arriving, key), { recursive: true, force: true });
}

/**
 * Settles the uploads that a crash cut off. Files are never judged by the originals folder alone:
 * a server started on the wrong database would then delete them all.
 */
export async function settleAbandonedUploads(db: Db, folders: MediaFolders): Promise<void> {
  await makeFolder(folders.arriving);
  for (const key of await readdir(folders.arriving)) {
    const folder = await stat(join(folders.arriving, key)).catch(() => null);
    if (folder && folder.mtimeMs < Date.now() - DAY) await settleUpload(db, folders, key);
  }
}

/** Held by nothing for 30 days, or held by nothing and left by a deleted account. */
function isUnwanted(
  eb: ExpressionBuilder<Tables, "media">,
): ExpressionWrapper<Tables, "media", SqlBool> {
  const holds = eb
    .selectFrom("mediaHolds")
    .select("mediaKey")
    .whereRef("mediaKey", "=", "media.key");
  const isOld = eb(eb.fn.coalesce("releasedAt", "createdAt"), "<", Date.now() - UNHELD_LIFE_MS);
  return eb.and([isOld.or("uploaderId", "is", null), eb.not(eb.exists(holds))]);
}

export async function clearUnheldFiles(store: Store, folders: MediaFolders): Promise<void> {
  for (;;) {
    const found = await store.db
      .selectFrom("media")
      .select("key")
      .where(isUnwanted)
      .limit(BATCH)
      .execute();
    if (found.length === 0) return;
    const keys = found.map(({ key }) => key);
    // Asked again inside the write, since a record may have taken one up in the meantime.
    const cleared = await store.write((tx) =>
      tx.deleteFrom("media").where("key", "in", keys).where(isUnwanted).returning("key").execute(),
    );
    for (const { key } of cleared) await removeFromDisk(folders, key);
  }
}
