import { gunzipSync } from "node:zlib";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { setClock, testCommunity } from "../support";

const STAFF = [BUILT_IN_GROUPS.staff];
const titles = (page) => page.items.map((post) => post.title);

/** `at` moves the clock and returns an administrator whose token is good at that time. */
async function office() {
  const community = await testCommunity();
  const at = (instant) => (setClock(instant), community.join({ role: "admin" }));
  return { ...community, at, admin: await at("2027-03-01T09:00:00Z") };
}

test("a scheduled post notifies once, after a restart and with two servers", async () => {
  const { admin, stop, env, app } = await office();
  await admin.publish({ publishAt: "2027-03-01T10:00:00Z", notify: true });
  await app.jobs.runAll();
  expect((await admin.get("/notifications")).items).toEqual([]);
  await stop();
  setClock("2027-03-01T10:05:00Z");
  const first = await testCommunity({ env });
  const second = await testCommunity({ env });
  await first.app.jobs.runAll();
  await second.app.jobs.runAll();
  expect((await (await first.join()).get("/notifications")).items).toHaveLength(1);
});

test("a scheduled pin displaces the old one at its time, and the old one never returns", async () => {
  const { admin, guest, at } = await office();
  await admin.publish({ title: "Old", pinned: true });
  const next = await admin.publish({
    title: "New",
    pinned: true,
    publishAt: "2027-03-01T10:00:00Z",
  });
  expect((await guest.get("/feed")).pinned.title).toBe("Old");
  expect(titles(await admin.get("/admin/posts?status=scheduled"))).toEqual(["New"]);
  expect(titles(await admin.get("/admin/posts?status=published&kind="))).toEqual(["Old"]);
  const later = await at("2027-03-01T10:00:00Z");
  const items = [{ title: "Old", pinned: false }];
  expect(await guest.get("/feed")).toMatchObject({ pinned: { title: "New" }, items });
  await later.patch(`/admin/posts/${next.id}`, { status: "archived" });
  expect(await guest.get("/feed")).toMatchObject({ pinned: null, items });
});

test("a moved event keeps its place and its old time, and can notify again", async () => {
  const { admin, at } = await office();
  const event = await admin.publish({
    category: "event",
    eventStart: "2027-04-01T01:00:00Z",
    notify: true,
  });
  const later = await at("2027-03-02T00:00:00Z");
  const edit = (changes) => later.patch(`/admin/posts/${event.id}`, changes);
  expect((await edit({ featured: true, publishAt: null })).editedAt).toBeNull();
  expect(await edit({ eventStart: "2027-04-02T01:00:00Z", notifyAgain: true })).toMatchObject({
    publishAt: event.publishAt,
    previousEventStart: event.eventStart,
    editedAt: "2027-03-02T00:00:00.000Z",
  });
  expect((await later.get("/notifications")).items).toHaveLength(2);
  expect(await edit({ category: "news" })).toMatchObject({ eventStart: null, topic: "general" });
});

test("Upcoming and Open hold what is not over in the Nation's zone, soonest first", async () => {
  const { admin, guest } = await office();
  await admin.publish({ category: "job", title: "Ongoing" });
  await admin.publish({ category: "job", title: "July", jobClosesAt: "2027-07-31" });
  await admin.publish({ category: "event", title: "Fall", eventStart: "2027-10-01T19:00:00Z" });
  await admin.publish({
    category: "event",
    title: "Day",
    eventStart: "2027-07-31T07:00:00Z",
    allDay: true,
  });
  const views = async () => [
    titles(await guest.get("/feed?category=job&view=open")),
    titles(await guest.get("/feed?category=event&view=upcoming")),
  ];
  setClock("2027-08-01T06:59:59Z");
  expect(await views()).toEqual([
    ["July", "Ongoing"],
    ["Day", "Fall"],
  ]);
  setClock("2027-08-01T07:00:00Z");
  expect(await views()).toEqual([["Ongoing"], ["Fall"]]);
});

test("bad input is refused under its field", async () => {
  const { admin } = await office();
  const good = {
    category: "news",
    title: "q̓".repeat(120),
    body: "",
    audienceGroupIds: [],
    status: "draft",
  };
  expect((await admin.post("/admin/posts", good)).title).toBe(good.title);
  const faults = {
    title: { title: "q̓".repeat(121) },
    audienceGroupIds: { audienceGroupIds: [crypto.randomUUID()] },
    eventStart: { category: "event" },
    documentKey: { category: "document" },
    formId: { category: "form", formId: crypto.randomUUID() },
    imageKeys: { imageKeys: [crypto.randomUUID()] },
  };
  for (const [field, fault] of Object.entries(faults)) {
    const { status, body } = await admin.send("POST", "/admin/posts", { ...good, ...fault });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
});

test("an unchanged feed is a 304, also after a post for other readers", async () => {
  const { admin, guest, join } = await office();
  await join();
  const open = await admin.publish();
  const first = await guest.send("GET", "/feed", undefined, { "accept-encoding": "gzip, br" });
  expect(JSON.parse(gunzipSync(first.bytes)).items).toEqual([open]);
  const refresh = () =>
    guest.send("GET", "/feed", undefined, { "if-none-match": first.headers.etag });
  const hidden = await admin.publish({ audienceGroupIds: STAFF });
  expect((await refresh()).status).toBe(304);
  expect(await guest.post("/posts/visible", { ids: [hidden.id, open.id] })).toEqual({
    ids: [open.id],
  });
  await admin.patch(`/admin/posts/${open.id}`, { title: "Changed" });
  expect(titles((await refresh()).body)).toEqual(["Changed"]);
  const reach = await admin.post("/admin/posts/reach", { audienceGroupIds: STAFF });
  expect(reach).toEqual({ accounts: 1, accountsLeftOut: 1, currentPin: null });
});

test("search finds plain spellings, follows edits and keeps to the audience", async () => {
  const { admin, guest } = await office();
  const post = await admin.publish({
    title: "Stó:lō day",
    body: "Mi’kmaq [Tłı̨chǫ](https://example.org/zebra)",
  });
  await admin.publish({ title: "Stó:lō payroll", audienceGroupIds: STAFF });
  const find = async (q) => titles(await guest.get(`/feed?q=${encodeURIComponent(q)}`));
  for (const q of ["stolo", "MIKMAQ tlicho", "st da"]) expect(await find(q)).toEqual([post.title]);
  for (const q of ["zebra", "payroll", "stolo salmon", "s", "%"]) expect(await find(q)).toEqual([]);
  await admin.patch(`/admin/posts/${post.id}`, { body: "Salmon" });
  expect([await find("mikmaq"), await find("salm")]).toEqual([[], [post.title]]);
});
