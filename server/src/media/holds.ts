import type { FileType } from "@tribal-news/contract";
import type { Account } from "../audience";
import type { Tx } from "../db/schema";
import type { HolderType } from "../db/tables/media";
import { invalid } from "../http/refusal";

/** A record that files are attached to. It decides who may fetch them. */
export interface Holder {
  type: HolderType;
  id: string;
  /** The person whose draft, submission or ticket it is, or a request's recipient. */
  ownerId?: string;
}

export interface Attachment {
  key: string;
  /** The input that named the file, where a refusal is shown. */
  field: string;
  accepts?: readonly FileType[];
}

const SHARED_BY_ADMINISTRATORS: HolderType[] = ["post", "request"];

/** Attaches files to a record, keeping those that it already holds. */
export async function holdFiles(
  tx: Tx,
  account: Account,
  holder: Holder,
  attachments: Attachment[],
): Promise<void> {
  for (const { key, field, accepts } of attachments) {
    const rows = await tx
      .selectFrom("media")
      .leftJoin("users", "users.id", "media.uploaderId")
      .leftJoin("mediaHolds", "mediaHolds.mediaKey", "media.key")
      .select(["mime", "uploaderId", "users.role as uploaderRole", "holderType", "holderId"])
      .where("media.key", "=", key)
      .execute();
    const [file] = rows;
    const isHeld = rows.some((row) => row.holderType === holder.type && row.holderId === holder.id);
    const isShared =
      SHARED_BY_ADMINISTRATORS.includes(holder.type) &&
      rows.some(({ holderType, uploaderRole }) =>
        holderType ? SHARED_BY_ADMINISTRATORS.includes(holderType) : uploaderRole === "admin",
      );
    if (!file || !(isHeld || isShared || file.uploaderId === account.id)) {
      throw invalid({ [field]: "This file is no longer available. Attach it again." });
    }
    if (accepts && !accepts.includes(file.mime)) {
      const names = accepts.map((mime) => mime.split("/")[1]?.toUpperCase());
      throw invalid({ [field]: `This file must be one of: ${names.join(", ")}.` });
    }
    if (isHeld) continue;
    await tx
      .insertInto("mediaHolds")
      .values({
        mediaKey: key,
        holderType: holder.type,
        holderId: holder.id,
        ownerId: holder.ownerId,
      })
      .execute();
  }
}

/** Lets go of a record's files, but for those in `keep`. */
export async function releaseFiles(tx: Tx, holder: Holder, keep: string[] = []): Promise<void> {
  const released = await tx
    .deleteFrom("mediaHolds")
    .where("holderId", "=", holder.id)
    .where("holderType", "=", holder.type)
    .$if(keep.length > 0, (query) => query.where("mediaKey", "not in", keep))
    .returning("mediaKey")
    .execute();
  if (released.length === 0) return;
  const keys = released.map(({ mediaKey }) => mediaKey);
  await tx.updateTable("media").set({ releasedAt: Date.now() }).where("key", "in", keys).execute();
}

/** Makes a record hold exactly these files. */
export async function replaceFiles(
  tx: Tx,
  account: Account,
  holder: Holder,
  attachments: Attachment[],
): Promise<void> {
  const keys = attachments.map(({ key }) => key);
  await holdFiles(tx, account, holder, attachments);
  await releaseFiles(tx, holder, keys);
}
