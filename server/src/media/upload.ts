import { randomUUID } from "node:crypto";
import { stat, statfs } from "node:fs/promises";
import { join } from "node:path";
import type { MeasuredFile } from "@tribal-news/contract";
import type { FastifyRequest } from "fastify";
import { accountOf } from "../http/access";
import { diskFull } from "../http/refusal";
import { writeOnce } from "../http/writeOnce";
import { cleanPicture } from "./cleanPicture";
import { fileNameFor } from "./fileName";
import { makeFolder, type MediaFolders, moveDurably } from "./folders";
import { acceptedTypeOf } from "./inspect";
import { checkQuota } from "./quota";
import { receiveFile } from "./receive";
import { MEGABYTE } from "./refusals";
import { settleUpload } from "./tidy";

/** Uploads stop short of a full disk, so that the database can still take an alert. */
const RESERVED_BYTES = 200 * MEGABYTE;

async function take(
  request: FastifyRequest,
  folders: MediaFolders,
  key: string,
): Promise<MeasuredFile> {
  const account = accountOf(request);
  const folder = join(folders.arriving, key);
  await makeFolder(folder);
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < RESERVED_BYTES) throw diskFull();

  const [sent, cleaned] = [join(folder, "sent"), join(folder, "cleaned")];
  const received = await receiveFile(request, sent);
  const mime = await acceptedTypeOf(sent);
  const picture = mime === "application/pdf" ? null : await cleanPicture(sent, cleaned);
  const finished = picture ? cleaned : sent;
  const { size } = await stat(finished);
  await moveDurably(finished, join(folders.originals, key));

  const shape = picture && { width: picture.width, height: picture.height };
  const file = { key, mime, name: fileNameFor(received.name, mime), size, ...shape };
  return writeOnce(
    request,
    async (tx) => {
      await checkQuota(tx, account, size);
      await tx
        .insertInto("media")
        .values({ ...file, ...picture, uploaderId: account.id, createdAt: Date.now() })
        .execute();
      return file;
    },
    received,
  );
}

/** Stores the request's file. It is on disk before its record is, and a refusal leaves neither. */
export async function storeUpload(
  request: FastifyRequest,
  folders: MediaFolders,
): Promise<MeasuredFile> {
  const key = randomUUID();
  try {
    return await take(request, folders, key);
  } finally {
    await settleUpload(request.server.store.db, folders, key);
  }
}
