import type { Account } from "../audience";
import type { Db } from "../db/schema";
import { MEGABYTE, overQuota } from "./refusals";

const USUAL = { megabytes: 500, files: 2_000 };
const ADMINISTRATOR = { megabytes: 50_000, files: 200_000 };

/** Refuses a file of `size` bytes that the account has no room for. */
export async function checkQuota(db: Db, account: Account, size: number): Promise<void> {
  const { megabytes, files } = account.role === "admin" ? ADMINISTRATOR : USUAL;
  const used = await db
    .selectFrom("media")
    .select(({ fn }) => [fn.sum("size").as("bytes"), fn.countAll().as("files")])
    .where("uploaderId", "=", account.id)
    .executeTakeFirstOrThrow();
  if (Number(used.bytes) + size > megabytes * MEGABYTE) throw overQuota(`${megabytes} MB`);
  if (Number(used.files) >= files) throw overQuota(`${files} files`);
}
