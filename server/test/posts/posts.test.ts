import { gunzipSync } from "node:zlib";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { setClock, testCommunity, testConsole, titlesOf } from "../support";

const STAFF = [BUILT_IN_GROUPS.staff];
const office = () => testConsole({ now: "2027-03-01T09:00:00Z" });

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
    body: { body: "a".repeat(20_001) },
    topic: { topic: "emergency" },
    category: { category: "job", kind: "pressRelease" },
    publishAt: { publishAt: "2027-03-01 10:00" },
    jobClosesAt: { category: "job", jobClosesAt: "2027-02-30" },
    eventEnd: {
      category: "event",
      eventStart: "2027-04-01T12:00:00-07:00",
      eventEnd: "2027-04-01T18:00:00Z",
    },
    eventStart: { category: "event" },
    documentKey: { category: "document" },
    formId: { category: "form", formId: crypto.randomUUID() },
    imageKeys: { imageKeys: [crypto.randomUUID()] },
  };
  const blanks = [
    ["title", { title: " \u200b\u00a0" }],
    ["audienceGroupIds", { audienceGroupIds: undefined }],
  ];
  for (const [field, fault] of [...Object.entries(faults), ...blanks]) {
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
  expect(await guest.post("/posts/visible", { ids: [hidden.id, open.id] })).toMatchObject({
    ids: [open.id],
  });
  await admin.patch(`/admin/posts/${open.id}`, { title: "Changed" });
  expect(titlesOf((await refresh()).body)).toEqual(["Changed"]);
  const reach = await admin.post("/admin/posts/reach", { audienceGroupIds: STAFF });
  expect(reach).toEqual({ accounts: 1, accountsLeftOut: 1, currentPin: null });
});
