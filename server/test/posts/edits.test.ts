import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { jpeg, pdf } from "../media/files";
import { testConsole, titlesOf } from "../support";

const { band, staff } = BUILT_IN_GROUPS;
const NINE = "2027-03-01T09:00:00.000Z";
const TEN = "2027-03-01T10:00:00.000Z";
const NOON = "2027-03-01T12:00:00.000Z";

async function office() {
  const community = await testConsole({ now: NINE });
  const inboxSize = async () => (await community.admin.get("/notifications")).items.length;
  return { ...community, inboxSize };
}

async function publishFullEvent(admin) {
  const { key } = await admin.upload(await jpeg(), "hall.jpg");
  return admin.publish({
    category: "event",
    topic: "meetings",
    audienceGroupIds: [band],
    featured: true,
    pinned: true,
    notify: true,
    eventStart: "2027-04-01T01:00:00Z",
    eventEnd: "2027-04-01T03:00:00Z",
    location: "Band hall",
    imageKeys: [key],
    imageAlts: { [key]: "The hall" },
    documentKey: (await admin.upload(pdf(), "agenda.pdf")).key,
  });
}

test("a change to one field leaves every other as it was", async () => {
  const { admin, at, edit } = await office();
  let post = await publishFullEvent(admin);
  await at(TEN);
  const settings = [
    {},
    { featured: false },
    { pinned: false },
    { topic: "programs" },
    { notify: false },
  ];
  for (const change of settings) {
    expect(await edit(post, change)).toEqual((post = { ...post, ...change }));
  }
  const content = [
    { title: "Moved indoors" },
    { body: "" },
    { location: null },
    { eventEnd: null },
  ];
  for (const change of [...content, { cancelled: true }]) {
    post = { ...post, ...change, editedAt: expect.stringContaining("T10:00:") };
    expect(await edit(post, change)).toEqual(post);
  }
});

test("a post sent back whole, as it was read, changes nothing", async () => {
  const { admin, at, edit } = await office();
  const alert = { severity: "warning", instructions: "Be ready.", expiresAt: NOON };
  const posts = [await publishFullEvent(admin), await admin.publish({ kind: "alert", alert })];
  await at(TEN);
  for (const post of posts) expect(await edit(post, post)).toEqual(post);
});

test("two administrators' edits to different fields both stay, and the author too", async () => {
  const { admin, guest, join, edit } = await office();
  const colleague = await join({ role: "admin" });
  const post = await admin.publish();
  await Promise.all([
    edit(post, { title: "Water is back on" }),
    colleague.patch(`/admin/posts/${post.id}`, { body: "Run the taps first." }),
  ]);
  expect((await guest.get("/feed?q=water+taps")).items).toMatchObject([
    { title: "Water is back on", body: "Run the taps first.", authorId: admin.user.id },
  ]);
});

test("an edit that names the text it replaces does not overwrite a colleague's newer text", async () => {
  const { admin, edit, refusalOf } = await office();
  const post = await admin.publish();
  const replaces = { title: post.title, body: post.body };
  await edit(post, { body: "Theirs", replaces });
  expect(await refusalOf(post, { title: "Mine", body: "Mine", replaces })).toEqual([409, "body"]);
  expect(await edit(post, { title: "Mine", replaces })).toMatchObject({ body: "Theirs" });
});

test("an edit repeated under its key notifies once, even from a reopened editor", async () => {
  const { admin, inboxSize } = await office();
  const post = await admin.publish();
  for (const body of [post.body, "Postponed."]) {
    const changes = { body: "Postponed.", notifyAgain: true, replaces: { body } };
    await admin.patch(`/admin/posts/${post.id}`, changes, { "idempotency-key": "one" });
  }
  expect(await inboxSize()).toBe(1);
});

test("an edit is checked together with the stored post, and a refusal changes nothing", async () => {
  const { admin, refusalOf } = await office();
  const post = await publishFullEvent(admin);
  const refused = (changes) => refusalOf(post, { title: "Changed", ...changes });
  expect(await refused({ eventStart: "2027-04-02T00:00:00Z" })).toEqual([422, "eventEnd"]);
  expect(await refused({ eventStart: null })).toEqual([422, "eventStart"]);
  expect(await refused({ audienceGroupIds: null })).toEqual([422, "audienceGroupIds"]);
  expect(await refused({ category: "document", documentKey: null })).toEqual([422, "documentKey"]);
  const alert = { severity: "advisory", instructions: "Wait." };
  const asAlert = { category: "news", kind: "alert", alert };
  expect(await refused(asAlert)).toEqual([409, "already_published"]);
  expect(await admin.get(`/admin/posts/${post.id}`)).toEqual(post);
});

test("a draft takes the time of publishing, and notifies only then", async () => {
  const { admin, at, edit, inboxSize } = await office();
  const draft = await admin.publish({ status: "draft", notify: true });
  await edit(draft, { title: "Reworded", notifyAgain: true });
  expect(await inboxSize()).toBe(0);
  await at(TEN);
  expect(await edit(draft, { status: "published" })).toMatchObject({
    publishAt: TEN,
    editedAt: null,
  });
  expect(await inboxSize()).toBe(1);
});

test("a post that was taken down, and has its time cleared, comes back as new", async () => {
  const { admin, at, edit } = await office();
  const post = await admin.publish();
  await edit(post, { status: "draft" });
  await at(TEN);
  expect((await edit(post, { status: "published", publishAt: null })).publishAt).toBe(TEN);
});

test("an archived post is gone everywhere, and returns to its place with its likes and no new notice", async () => {
  const { admin, guest, at, edit, inboxSize } = await office();
  const { key } = await admin.upload(pdf(), "posting.pdf");
  const job = await admin.publish({
    category: "job",
    title: "Cook",
    documentKey: key,
    notify: true,
  });
  await admin.put(`/posts/${job.id}/like`);
  await at(TEN);
  await admin.publish({ title: "Later" });
  const traces = async () => {
    const lists = ["/feed?category=job", "/feed?view=open", "/feed?q=cook", "/likes"];
    const pages = [`/posts/${job.id}`, `/public/posts/${job.id}`, `/media/${key}`];
    const found = [(await inboxSize()) > 0];
    for (const path of lists) found.push((await admin.get(path)).items.length > 0);
    for (const path of pages) found.push((await guest.send("GET", path)).status !== 404);
    return new Set(found);
  };
  for (const status of ["archived", "draft"]) {
    await edit(job, { status });
    expect(await traces()).toEqual(new Set([false]));
    expect(await edit(job, { status: "published" })).toEqual(job);
    expect(await traces()).toEqual(new Set([true]));
  }
  expect(titlesOf(await guest.get("/feed"))).toEqual(["Later", "Cook"]);
  expect(await inboxSize()).toBe(1);
});

test("a schedule can be put off, called off or brought forward, and only its last state acts", async () => {
  const { admin, guest, app, at, edit, inboxSize } = await office();
  const schedule = (title) => admin.publish({ title, publishAt: TEN, notify: true });
  await edit(await schedule("Put off"), { publishAt: NOON });
  await edit(await schedule("Called off"), { status: "draft" });
  await edit(await schedule("Now"), { publishAt: null });
  for (const [time, titles] of [
    [NINE, ["Now"]],
    [TEN, ["Now"]],
    [NOON, ["Put off", "Now"]],
  ]) {
    await at(time);
    await app.jobs.runAll();
    expect(titlesOf(await guest.get("/feed"))).toEqual(titles);
    expect(await inboxSize()).toBe(titles.length);
  }
});

test("a narrowed audience holds from the next request, for a page read just before", async () => {
  const { admin, join, edit } = await office();
  const member = await join({ groupIds: [band] });
  const post = await admin.publish({ audienceGroupIds: [band, staff], featured: true });
  expect((await member.get("/feed")).featured).toHaveLength(1);
  await edit(post, { audienceGroupIds: [staff] });
  expect(await member.get("/feed")).toMatchObject({ featured: [], items: [] });
  expect((await member.send("PUT", `/posts/${post.id}/like`)).status).toBe(404);
});

test("the topic follows the category unless one was chosen", async () => {
  const { admin, edit } = await office();
  const toJob = async (fields) =>
    (await edit(await admin.publish(fields), { category: "job" })).topic;
  expect([await toJob({}), await toJob({ topic: "programs" })]).toEqual(["jobs", "programs"]);
});
