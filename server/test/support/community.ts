import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { hashPassword } from "../../src/accounts/passwords";
import { openSession } from "../../src/accounts/sessions";
import { createUser } from "../../src/accounts/users";
import { buildApp } from "../../src/app";
import { openStore } from "../../src/db/store";
import { readSettings } from "../../src/settings";
import { clientFor, PASSWORD } from "./client";
import { readOutbox } from "./outbox";

const passwordHash = hashPassword(PASSWORD);

/**
 * A real server on a loopback port, for a Nation in America/Vancouver. Background jobs run only
 * through `app.jobs.runAll()` or `app.jobs.start()`. `prepare` may add hooks before it listens.
 */
export async function startCommunity({ env = {}, inMemory = false, prepare, ...options } = {}) {
  const dataDir = env.DATA_DIR ?? (await mkdtemp(join(tmpdir(), "tribal-news-")));
  const settings = readSettings({ PORT: "0", ...env, DATA_DIR: dataDir });
  const store = await openStore(settings, inMemory ? ":memory:" : undefined);
  await store.db
    .updateTable("community")
    .set({ name: "Sample Nation", timeZone: "America/Vancouver", phone: "250-555-0100" })
    .where("timeZone", "is", null)
    .execute();
  const app = await buildApp({ settings, store, ...options });
  await prepare?.(app);
  const url = await app.listen({ host: settings.host, port: settings.port });
  let stopped;

  /** Stops the server and keeps its data, so that another can start on `env`. */
  const stop = () =>
    (stopped ??= (async () => {
      const closing = app.close();
      const hurry = setInterval(() => app.server.closeAllConnections(), 20);
      await closing.finally(() => clearInterval(hurry));
      await store.close();
    })());

  return {
    app,
    store,
    url,
    dataDir,
    env: { ...env, DATA_DIR: dataDir },
    guest: clientFor(url),
    /** A new verified account, signed in. Its password is `PASSWORD`. */
    async join({ role = "member", groupIds = [], name = `Sample ${role}`, email } = {}) {
      const person = {
        name,
        email: email ?? `${role}-${crypto.randomUUID().slice(0, 8)}@example.org`,
      };
      const account = { ...person, role, groupIds, passwordHash: await passwordHash };
      const session = await store.write(async (tx) =>
        openSession(tx, app.accessTokens, await createUser(tx, account)),
      );
      return clientFor(url, session);
    },
    mail: () => readOutbox(dataDir),
    stop,
    async close() {
      await stop();
      if (!env.DATA_DIR) await rm(dataDir, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
