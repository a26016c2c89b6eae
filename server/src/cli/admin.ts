import { createInterface } from "node:readline";
import { ensureAdministrator } from "../accounts/administrator";
import { openStore } from "../db/store";
import { readSettings } from "../settings";

async function askForPassword(): Promise<string> {
  if (!process.stdin.isTTY) throw new Error("Set ADMIN_PASSWORD, or run this in a terminal.");
  // With no output stream, what is typed is not shown.
  const terminal = createInterface({ input: process.stdin, terminal: true });
  const lines = terminal[Symbol.asyncIterator]();
  async function ask(prompt: string): Promise<string> {
    process.stderr.write(prompt);
    const { value, done } = await lines.next();
    process.stderr.write("\n");
    if (done) throw new Error("Nothing was changed.");
    return value;
  }
  try {
    const password = await ask("Password: ");
    if (password !== (await ask("The same again: "))) throw new Error("The two did not match.");
    return password;
  } finally {
    terminal.close();
  }
}

export async function makeAdministrator(person: { email: string; name: string }): Promise<void> {
  const settings = readSettings(process.env);
  const password = process.env.ADMIN_PASSWORD ?? (await askForPassword());
  const store = await openStore(settings);
  await ensureAdministrator(store, { ...person, password }).finally(() => store.close());
  const where = settings.databaseUrl ? "PostgreSQL" : settings.dataDir;
  console.log(
    `${person.email.trim()} can now sign in as an administrator of the store in ${where}`,
  );
}
