import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inject, onTestFinished, vi } from "vitest";
import { PASSWORD } from "./client";
import { startCommunity } from "./community";
import { createDatabase } from "./postgresCluster";

export { PASSWORD };

/** Settings for an empty store on the database that this run of the suite uses. */
async function emptyDatabase() {
  const clusterUrl = inject("postgresUrl");
  return clusterUrl ? { DATABASE_URL: await createDatabase(clusterUrl) } : {};
}

/** `startCommunity`, closed when the test ends. Pass another's `env` to share or reopen its store. */
export async function testCommunity({ env = {}, ...options } = {}) {
  const database = env.DATA_DIR ? {} : await emptyDatabase();
  const community = await startCommunity({ env: { ...database, ...env }, ...options });
  onTestFinished(community.close);
  return community;
}

/** Stops the clock at an instant for the rest of the test. Timers keep running. */
export function setClock(instant) {
  vi.setSystemTime(new Date(instant));
  onTestFinished(() => vi.useRealTimers());
}

/**
 * `testCommunity` with an `admin`, and with the clock stopped at `now` if that is given. `at` moves
 * the clock and keeps the administrator signed in.
 */
export async function testConsole({ now, ...options } = {}) {
  if (now) setClock(now);
  const community = await testCommunity(options);
  const admin = await community.join({ role: "admin" });
  async function at(instant) {
    setClock(instant);
    const credentials = { email: admin.user.email, password: PASSWORD };
    admin.session = await community.guest.post("/auth/login", credentials);
  }
  return {
    ...community,
    admin,
    at,
    edit: ({ id }, changes) => admin.patch(`/admin/posts/${id}`, changes),
    /** The status and the code or fields of a refused edit. */
    async refusalOf({ id }, changes) {
      const { status, body } = await admin.send("PATCH", `/admin/posts/${id}`, changes);
      return [status, body.fields ? Object.keys(body.fields).join() : body.code];
    },
  };
}

export const titlesOf = ({ items }) => items.map(({ title }) => title);

/** An empty folder, removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "tribal-news-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The environment of a store that has never been opened. */
export const newStore = async () => ({
  ...(await emptyDatabase()),
  DATA_DIR: join(scratchFolder(), "data"),
});

/** Every item of a list, page by page. */
export async function readAll(person, path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await person.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
