import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { indexWords } from "../../src/feed/wordIndex";
import { readAll, testCommunity, testConsole, titlesOf } from "../support";

async function office() {
  const community = await testConsole();
  const search = (q, more) => community.guest.get(`/feed?${new URLSearchParams({ q, ...more })}`);
  return { ...community, search, find: async (q, more) => titlesOf(await search(q, more)) };
}

test("search finds plain spellings, follows edits and keeps to the audience", async () => {
  const { admin, edit, find } = await office();
  const post = await admin.publish({
    title: "Stó:lō day",
    body: "Mi’kmaq [Tłı̨chǫ](https://example.org/zebra)",
  });
  await admin.publish({ title: "Stó:lō payroll", audienceGroupIds: [BUILT_IN_GROUPS.staff] });
  await admin.publish({ title: "Stó:lō plans", publishAt: "2199-01-01T00:00:00Z" });
  const spellings = ["stolo", "STÓ:LŌ".normalize("NFD"), " “MIKMAQ” tlicho. ", "mi'kmaq", "st da"];
  for (const q of spellings) expect(await find(q), q).toEqual([post.title]);
  for (const q of ["zebra", "payroll", "stolo salmon", "s", "%", "\0"]) {
    expect(await find(q), q).toEqual([]);
  }
  await edit(post, { body: "Salmon" });
  expect([await find("mikmaq"), await find("salm")]).toEqual([[], [post.title]]);
});

test("after an upgrade, older posts are found by the new spellings too", async () => {
  const { admin, store, stop, env } = await office();
  for (let count = 0; count < 25; count++) {
    const { id } = await admin.publish({ title: "Where:Hall", body: "" });
    await store.write((tx) => indexWords(tx, id, ["wherehall"]));
  }
  await store.db.schema.dropTable("postsToIndex").execute();
  await store.db.deleteFrom("migrations").where("name", "=", "0007-reindex").execute();
  await stop();

  const { app, guest } = await testCommunity({ env });
  expect(await readAll(guest, "/feed?q=hall")).toEqual([]);
  await app.jobs.runAll();
  expect(await readAll(guest, "/feed?q=hall")).toHaveLength(25);
});

test("the pin, featured posts and alerts are all among the matches, newest first", async () => {
  const { admin, search, find } = await office();
  const on = (day) => ({ title: `River ${day}`, publishAt: `2020-01-0${day}T00:00:00Z` });
  const event = { category: "event", eventStart: "2199-01-01T00:00:00Z", location: "Old cannery" };
  await admin.publish({ ...on(1), pinned: true });
  await admin.publish({ ...on(2), ...event, featured: true });
  await admin.publish({
    ...on(3),
    kind: "alert",
    alert: { severity: "advisory", instructions: "Boil it." },
  });
  expect(await search("river")).toMatchObject({ alerts: [], pinned: null, featured: [] });
  expect(await find("river")).toEqual(["River 3", "River 2", "River 1"]);
  expect(await find("river", { category: "news" })).toEqual(["River 3", "River 1"]);
  expect(await find("cannery", { view: "upcoming" })).toEqual(["River 2"]);
  expect(await find("boil")).toEqual(["River 3"]);
});
