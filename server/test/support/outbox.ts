import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { simpleParser } from "mailparser";

/** The letters that a server without SMTP has written, oldest first. */
export async function readOutbox(dataDir) {
  const outbox = join(dataDir, "outbox");
  const names = existsSync(outbox) ? await readdir(outbox) : [];
  const letters = names.filter((name) => name.endsWith(".eml")).sort();
  return Promise.all(
    letters.map(async (name) => {
      const { to, subject, text } = await simpleParser(await readFile(join(outbox, name)));
      return { to: to.text, subject, text };
    }),
  );
}
