import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { extract } from "tar";
import { expect, test } from "vitest";
import { readArchive, writeArchive } from "../../src/backup/archive";
import { backUp } from "../../src/backup/backUp";
import { restore } from "../../src/backup/restore";
import { MIGRATIONS, migrate } from "../../src/db/migrate";
import { connectStore, openStore } from "../../src/db/store";
import { readSettings } from "../../src/settings";
import { pdf } from "../media/files";
import { newStore, scratchFolder, testCommunity } from "../support";
import { furnish } from "../support/furnish";
import { contentsOf } from "./contents";

async function backedUp() {
  const community = await testCommunity();
  const furnished = await furnish(community);
  await community.store.db
    .insertInto("postsToIndex")
    .values({ postId: furnished.ids.post })
    .execute();
  const file = join(scratchFolder(), "backup.tar.gz");
  await backUp(community.app.settings, file);
  const target = await newStore();
  return { ...community, ...furnished, file, target, into: readSettings(target) };
}

/** A copy with sound checksums, in which `change` gives the entries to put in place of each. */
async function rewritten(file, change) {
  const copy = join(scratchFolder(), "changed.tar.gz");
  async function* entries() {
    for await (const entry of readArchive(file)) yield* change(entry);
  }
  await writeArchive(copy, entries());
  return copy;
}

test("a restored store has every row of every table and every file, and people stay signed in", async () => {
  const { env, file, target, into, callers, ids } = await backedUp();
  await restore(into, file);
  const original = await contentsOf(env);
  expect(Object.keys(original.tables).filter((name) => !original.tables[name].length)).toEqual([]);
  expect(await contentsOf(target)).toEqual(original);

  const { guest } = await testCommunity({ env: target });
  const { refreshToken } = callers.member.session;
  expect((await guest.post("/auth/refresh", { refreshToken })).user.id).toBe(ids.user);
  expect((await guest.get("/feed?q=stolo")).items).toMatchObject([{ id: ids.post }]);
});

test("the archive is its owner's alone, opens with tar, and holds no signing key", async () => {
  const { file, ids, app } = await backedUp();
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const cwd = scratchFolder();
  await extract({ file, cwd });
  expect(readdirSync(cwd).sort()).toEqual(["SHA256SUMS", "backup.json", "media", "records"]);
  for (const line of readFileSync(join(cwd, "SHA256SUMS"), "utf8").trim().split("\n")) {
    const [digest, path] = line.split("  ");
    const bytes = readFileSync(join(cwd, path));
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(digest);
    expect(bytes.includes(app.secret)).toBe(false);
  }
  expect(readFileSync(join(cwd, "media", ids.paper))).toEqual(pdf());
});

test("a backup taken under writes is of one moment, and reports its progress", async () => {
  const { app, callers, file, target, into } = await backedUp();
  for (let count = 0; count < 600; count++) {
    await callers.admin.publish({ body: "long ".repeat(count % 5 ? 1 : 3900) });
  }
  let isWriting = true;
  const writing = (async () => {
    while (isWriting) {
      const { key } = await callers.admin.upload(pdf(), "paper.pdf");
      await callers.admin.publish({ category: "document", documentKey: key, notify: true });
    }
  })();
  const seen = [];
  await backUp(app.settings, file, (_stage, { records }) => seen.push(records));
  isWriting = false;
  await writing;
  await restore(into, file);

  const { tables, files } = await contentsOf(target);
  expect(Object.keys(files).sort()).toEqual(tables.media.map(({ key }) => key).sort());
  expect(tables.posts.length).toBeGreaterThan(600);
  expect(tables.postAudiences).toHaveLength(tables.posts.length);
  const notified = new Set(tables.notifications.map(({ targetId }) => targetId));
  expect(tables.posts.filter((post) => post.notified && !notified.has(post.id))).toEqual([]);
  expect(new Set(seen).size).toBeGreaterThan(20);
});

test("a damaged archive is refused before anything is written", async () => {
  const { file, target, into } = await backedUp();
  const whole = readFileSync(file);
  const flipped = (at) => Buffer.from(whole).fill(whole[at] ^ 0x55, at, at + 1);
  const stray = await rewritten(file, (entry) => [
    entry,
    { ...entry, path: "media/../secret.key" },
  ]);
  const damages = [0, 10, whole.length >> 1, whole.length - 1].map((end) => whole.subarray(0, end));
  damages.push(
    ...[50, whole.length >> 1, whole.length - 6].map(flipped),
    pdf(),
    readFileSync(stray),
  );
  for (const bytes of damages) {
    writeFileSync(file, bytes);
    await expect(restore(into, file)).rejects.toThrow(/damaged, or is not a backup/);
    expect(existsSync(target.DATA_DIR)).toBe(false);
  }
});

test("a restore that fails half-way leaves an empty store, ready for another try", async () => {
  const { env, file, target, into } = await backedUp();
  const orphaned = await rewritten(file, (entry) =>
    entry.path.includes("/tickets/") ? [] : [entry],
  );
  await expect(restore(into, orphaned)).rejects.toThrow(/foreign key/i);
  expect(await contentsOf(target)).toEqual({ tables: {}, files: {} });
  await (await openStore(into)).close();
  await restore(into, file);
  expect(await contentsOf(target)).toEqual(await contentsOf(env));
});

test("a store in use is never restored over", async () => {
  const { app, env, file, callers } = await backedUp();
  await callers.admin.publish();
  const before = await contentsOf(env);
  await expect(restore(app.settings, file)).rejects.toThrow(/not empty/);
  expect(await contentsOf(env)).toEqual(before);
});

test("a backup replaces an earlier backup, but no other file, and needs a store", async () => {
  const { app, dataDir, file, into } = await backedUp();
  await backUp(app.settings, file);
  await expect(backUp(app.settings, join(dataDir, "secret.key"))).rejects.toThrow(/not a backup/);
  const earlier = readFileSync(file);
  await expect(backUp(into, file)).rejects.toThrow(/no store/);
  expect(readFileSync(file)).toEqual(earlier);
  expect(readdirSync(join(file, ".."))).toEqual(["backup.tar.gz"]);
});

test("a file that is gone from the disk is named, and the rest is still kept", async () => {
  const { app, dataDir, file, ids } = await backedUp();
  rmSync(join(dataDir, "media", ids.photo));
  expect(await backUp(app.settings, file)).toMatchObject({ files: 1, missingFiles: [ids.photo] });
});

test("an older release's backup is restored and then migrated", async () => {
  const [older, target] = [readSettings(await newStore()), await newStore()];
  const store = await connectStore(older);
  await store.write(async (tx) => {
    await migrate(tx, store.engine, MIGRATIONS.slice(0, 2));
    await tx.updateTable("community").set({ name: "Older Nation" }).execute();
  });
  await store.close();
  const file = join(scratchFolder(), "older.tar.gz");
  await backUp(older, file);
  await restore(readSettings(target), file);
  const { tables } = await contentsOf(target);
  expect(tables.migrations.map(({ name }) => name)).toEqual(MIGRATIONS);
  expect(tables.community).toMatchObject([{ name: "Older Nation" }]);
});

test("a newer release's store and backup are refused", async () => {
  const { app, store, file, into } = await backedUp();
  const newer = await rewritten(file, ({ path, bytes }) => [
    { path, bytes: Buffer.from(bytes.toString().replace(MIGRATIONS[1], "9999-later")) },
  ]);
  await expect(restore(into, newer)).rejects.toThrow(/backup was made by a newer release/);
  await store.db.insertInto("migrations").values({ name: "9999-later" }).execute();
  await expect(openStore(app.settings)).rejects.toThrow(/store was made by a newer release/);
  await expect(backUp(app.settings, file)).rejects.toThrow(/newer release/);
});
