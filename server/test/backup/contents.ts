import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { connectStore } from "../../src/db/store";
import { readSettings } from "../../src/settings";

/** Every row and file of a store, read without the backup's own code. */
export async function contentsOf(env) {
  const store = await connectStore(readSettings(env));
  const tables = {};
  for (const { name } of await store.db.introspection.getTables()) {
    const rows = await store.db.selectFrom(name).selectAll().execute();
    const text = (row) => JSON.stringify(row);
    tables[name] = rows.sort((a, b) => (text(a) < text(b) ? -1 : 1));
  }
  await store.close();
  const media = join(env.DATA_DIR, "media");
  const digestOf = (key) =>
    createHash("sha256")
      .update(readFileSync(join(media, key)))
      .digest("hex");
  return {
    tables,
    files: Object.fromEntries(readdirSync(media).map((key) => [key, digestOf(key)])),
  };
}
