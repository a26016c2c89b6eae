import { BUILT_IN_GROUPS, HOUR } from "@tribal-news/contract";
import fc from "fast-check";
import { feedQuery } from "../../src/api/feed";
import { inboxQuery, isUnread } from "../../src/api/notifications";
import { itemsOf } from "../../src/api/paged";
import { serverCache } from "../../src/api/serverCache";
import { openApp, openTab, press, screen, waitFor } from "../support/app";
import { numbered, onPhone, readerOf, scrollToEnd, titlesIn } from "./office";

const ALL = feedQuery({});

async function titlesOnServer(reader) {
  const titles = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await reader.get(`/feed?cursor=${cursor}`);
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  return titles;
}

async function agreesWithServer(reader) {
  const expected = await titlesOnServer(reader);
  await waitFor(async () => {
    await scrollToEnd(ALL);
    // The feed draws a post once, in the first place that holds it.
    const { pinned, featured } = serverCache.getQueryData(ALL.queryKey).pages[0];
    const above = featured.concat(pinned ?? []).map(({ title }) => title);
    expect(titlesIn(ALL).filter((title) => !above.includes(title))).toEqual(expected);
  });
}

test("after a long scroll, a new post costs one page, and nothing that was loaded is lost", async () => {
  const { standIn, admin } = await readerOf(...numbered(130));
  await scrollToEnd(ALL);
  const before = titlesIn(ALL);
  const callsBefore = (await standIn.calls()).length;
  await admin.publish({ title: "Nurse", category: "job" });
  await waitFor(() => expect(titlesIn(ALL)).toEqual(["Nurse", ...before]));
  // The chips that it belongs to are ready for the next time without a signal.
  await waitFor(() =>
    expect(titlesIn(feedQuery({ category: "job", view: "open" }))).toEqual(["Nurse"]),
  );
  expect(titlesIn(feedQuery({ category: "job" }))).toEqual(["Nurse"]);
  const calls = (await standIn.calls()).slice(callsBefore);
  expect(calls.filter((call) => call.includes("cursor"))).toEqual([]);
});

test("whatever the band office changes, far down or not, the list comes to agree with the server", async () => {
  const { admin, reader, change } = await readerOf(
    ...numbered(64, (number) => ({ pinned: number === 3 })),
  );
  await scrollToEnd(ALL);
  let count = 0;
  const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR).toISOString();
  const changes = [
    (index) => change(index, { title: `Edit ${count++}` }),
    (index) => change(index, { status: "archived" }),
    (index) => change(index, { status: "published", audienceGroupIds: [] }),
    (index) => change(index, { audienceGroupIds: [BUILT_IN_GROUPS.band] }),
    (index) => change(index, { pinned: true }),
    (index) => change(index, { featured: true }),
    (index) => change(index, { publishAt: hoursAgo(0) }),
    (index) => admin.publish({ title: `Backdated ${count++}`, publishAt: hoursAgo(index / 60) }),
    () => admin.publish({ title: `New ${count++}` }),
  ];
  const step = fc.tuple(fc.constantFrom(...changes), fc.constantFrom(3, 10, 30, 43, 44, 45, 60));
  for (const round of fc.sample(fc.array(step, { minLength: 4, maxLength: 4 }), {
    seed: 5,
    numRuns: 6,
  })) {
    for (const [apply, index] of round) await apply(index);
    await agreesWithServer(reader);
  }
});

test("what changed while the app was closed catches up, with more than a page of new posts", async () => {
  const { admin, reader, change } = await readerOf(...numbered(50));
  await scrollToEnd(ALL);
  screen.unmount();
  await change(1, { title: "Cancelled after all" });
  await change(2, { status: "archived" });
  for (let number = 0; number < 23; number++) await admin.publish({ title: `New ${number}` });
  await openApp();
  const expected = await titlesOnServer(reader);
  await waitFor(() => expect(titlesIn(ALL)).toEqual(expected));
  await waitFor(() => expect(onPhone()).toContain("Cancelled after all"));
});

test("joining a group brings its old posts into the pages already loaded", async () => {
  const { admin, reader } = await readerOf(
    ...numbered(45, (number) => (number === 2 ? { audienceGroupIds: [BUILT_IN_GROUPS.band] } : {})),
  );
  await scrollToEnd(ALL);
  const groupIds = [BUILT_IN_GROUPS.staff, BUILT_IN_GROUPS.band];
  await admin.patch(`/admin/users/${reader.user.id}`, { groupIds });
  await waitFor(() => expect(titlesIn(ALL)).toContain("Notice 2"));
});

test("far down the Inbox, an alert that has ended and items marked read say so", async () => {
  const { admin } = await readerOf();
  const alert = { severity: "advisory", instructions: "Boil it for a minute." };
  const { id } = await admin.publish({ title: "Boil water", kind: "alert", alert });
  for (const { title } of numbered(24))
    await admin.post("/admin/notifications", {
      topic: "general",
      title,
      body: "Soon",
      audienceGroupIds: [],
    });
  const items = () => itemsOf(serverCache.getQueryData(inboxQuery.queryKey));
  await waitFor(async () => {
    await scrollToEnd(inboxQuery);
    expect(items()).toHaveLength(25);
  });
  await admin.post(`/admin/posts/${id}/alert-updates`, { text: "It is safe.", allClear: true });
  await waitFor(() => expect(items().at(-1).alert).toMatchObject({ inEffect: false }));
  await openTab("Inbox");
  await press(/^Mark all/);
  await waitFor(() => expect(items().filter(isUnread)).toEqual([]));
  expect(items()).toHaveLength(26);
});
