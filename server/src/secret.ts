import { randomBytes, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { link, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** The server's signing key, made on first start and shared by all servers on this `DATA_DIR`. */
export async function loadSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, "secret.key");
  const candidate = `${path}.${randomUUID()}`;
  if (!existsSync(path)) {
    // Linking a finished file lets one of two starting servers win, and never shows half a key.
    await writeFile(candidate, randomBytes(32).toString("hex"), { mode: 0o600, flush: true });
    await link(candidate, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== "EEXIST") throw error;
    });
    await rm(candidate);
  }
  return readFile(path, "utf8");
}
