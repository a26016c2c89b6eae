import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Writable } from "node:stream";
import { expect, test, vi } from "vitest";
import { holdFiles, releaseFiles } from "../../src/media/holds";
import { setClock, testCommunity } from "../support";
import { jpeg, leftOnDisk, pdf } from "./files";

vi.mock("node:fs", async (original) => {
  const real = await original();
  return { ...real, createWriteStream: vi.fn(real.createWriteStream) };
});
vi.mock("node:fs/promises", async (original) => {
  const real = await original();
  return { ...real, statfs: vi.fn(real.statfs), writeFile: vi.fn(real.writeFile) };
});

const DAY = 24 * 60 * 60 * 1000;
const noSpace = Object.assign(new Error("ENOSPC"), { code: "ENOSPC", syscall: "write" });

test.each([
  ["is nearly full", () => statfs.mockResolvedValueOnce({ bavail: 10, bsize: 4096 })],
  [
    "fills in mid-upload",
    () =>
      createWriteStream.mockReturnValueOnce(
        new Writable({ write: (_, __, done) => done(noSpace) }),
      ),
  ],
])("a disk that %s is named as the cause, and the next upload works", async (_, fill) => {
  const community = await testCommunity();
  const member = await community.join();
  fill();
  const reply = await member.sendFile(pdf(5_000_000), "a.pdf");
  expect([reply.status, reply.body.message]).toEqual([507, expect.stringMatching(/disk is full/)]);
  expect(await leftOnDisk(community)).toEqual([]);
  expect((await member.sendFile(pdf(), "a.pdf")).status).toBe(200);
});

test("pictures are still served from a full disk", async () => {
  const community = await testCommunity();
  const member = await community.join();
  const { key } = await member.upload(await jpeg(), "a.jpg");
  writeFile.mockRejectedValueOnce(noSpace);
  expect((await member.send("GET", `/media/${key}?width=480`)).status).toBe(200);
  expect(await leftOnDisk(community)).toEqual([`media/${key}`]);
});

test("a file is cleared once nothing has held it for 30 days", async () => {
  const start = Date.now();
  const community = await testCommunity();
  const member = await community.join();
  const [loose, held] = [await member.upload(await jpeg(), "a"), await member.upload(pdf(), "b")];
  await member.get(`/media/${loose.key}?width=480`);
  const draft = { type: "draft", id: randomUUID(), ownerId: member.user.id };
  await community.store.write((tx) =>
    holdFiles(tx, member.user, draft, [{ key: held.key, field: "f" }]),
  );
  const leftOnDay = async (day) => {
    setClock(start + day * DAY);
    await community.app.jobs.runAll();
    return leftOnDisk(community);
  };

  expect(await leftOnDay(29)).toHaveLength(3);
  expect(await leftOnDay(31)).toEqual([`media/${held.key}`]);
  await community.store.write((tx) => releaseFiles(tx, draft));
  expect(await leftOnDay(60)).toEqual([`media/${held.key}`]);
  expect(await leftOnDay(62)).toEqual([]);
  expect(await community.store.db.selectFrom("media").select("key").execute()).toEqual([]);
});

test("a deleted account's unheld files go without the wait", async () => {
  const community = await testCommunity();
  const member = await community.join();
  await member.upload(pdf(), "a.pdf");
  await community.store.db.deleteFrom("users").where("id", "=", member.user.id).execute();
  await community.app.jobs.runAll();
  expect(await leftOnDisk(community)).toEqual([]);
});

test("what a crash left is cleared the next day, and nothing else", async () => {
  const community = await testCommunity();
  const saved = (await (await community.join()).upload(pdf(), "a.pdf")).key;
  const [unsaved, unknown] = [randomUUID(), randomUUID()];
  for (const key of [saved, unsaved]) await mkdir(join(community.dataDir, "tmp/uploads", key));
  for (const key of [unsaved, unknown])
    await writeFile(join(community.dataDir, "media", key), pdf());

  await community.app.jobs.runAll();
  expect(await leftOnDisk(community)).toHaveLength(5);
  setClock(Date.now() + 2 * DAY);
  await community.app.jobs.runAll();
  expect((await leftOnDisk(community)).sort()).toEqual(
    [`media/${saved}`, `media/${unknown}`].sort(),
  );
});
