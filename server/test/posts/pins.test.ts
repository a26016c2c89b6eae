import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { testConsole, titlesOf } from "../support";

const TEN = "2027-03-01T10:00:00Z";

async function office() {
  const community = await testConsole({ now: "2027-03-01T09:00:00Z" });
  return {
    ...community,
    pin: (title, more) => community.admin.publish({ title, pinned: true, ...more }),
    pinned: async () => (await community.guest.get("/feed")).pinned?.title ?? null,
  };
}

test("a scheduled pin displaces the old one at its time, and the old one never returns", async () => {
  const { admin, guest, at, edit, pin, pinned } = await office();
  await pin("Old");
  const next = await pin("New", { publishAt: TEN });
  expect(await pinned()).toBe("Old");
  expect(titlesOf(await admin.get("/admin/posts?status=scheduled"))).toEqual(["New"]);
  expect(titlesOf(await admin.get("/admin/posts?status=published&kind="))).toEqual(["Old"]);
  await at(TEN);
  const items = [{ title: "Old", pinned: false }];
  expect(await guest.get("/feed")).toMatchObject({ pinned: { title: "New" }, items });
  await edit(next, { status: "archived" });
  expect(await guest.get("/feed")).toMatchObject({ pinned: null, items });
});

test("an older post that is pinned takes the slot from a newer one", async () => {
  const { admin, guest, edit, pin } = await office();
  const older = await admin.publish({ title: "Older", publishAt: "2026-01-01T00:00:00Z" });
  await pin("Newer");
  await edit(older, { pinned: true });
  expect(await guest.get("/feed")).toMatchObject({
    pinned: { title: "Older", publishAt: older.publishAt, editedAt: null },
    items: [{ title: "Newer", pinned: false }],
  });
});

test("a post taken back to a draft keeps a pin given to it while the present pin is edited", async () => {
  const { admin, edit, pin, pinned } = await office();
  const waiting = await admin.publish({ title: "Waiting" });
  const present = await pin("Present");
  await edit(waiting, { status: "draft", pinned: true });
  await edit(present, { body: "A small correction." });
  expect(await pinned()).toBe("Present");
  await edit(waiting, { status: "published" });
  expect(await pinned()).toBe("Waiting");
});

test("a pin for Staff leaves the public with none, and their open apps are told", async () => {
  const { store, pin, pinned } = await office();
  const old = await pin("For all");
  const heard = [];
  store.changes.on("change", (change) => heard.push(change));
  await pin("For Staff", { audienceGroupIds: [BUILT_IN_GROUPS.staff] });
  expect(await pinned()).toBeNull();
  expect(heard.filter(({ audience }) => audience.includes("public"))).toEqual([
    { type: "post", id: old.id, audience: ["public"] },
  ]);
});

test("two administrators who pin at once leave one pin", async () => {
  const { admin, guest, join } = await office();
  const both = [admin, await join({ role: "admin" })];
  await Promise.all(both.map((each) => each.publish({ pinned: true })));
  expect(await guest.get("/feed")).toMatchObject({
    pinned: { pinned: true },
    items: [{ pinned: false }],
  });
});
