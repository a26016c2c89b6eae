import { BUILT_IN_GROUPS, MINUTE, toIso } from "@tribal-news/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { readAll, setClock, testConsole } from "../support";

const START = Date.parse("2027-03-01T09:00:00Z");
const STEP = 3000;
const idsOf = (posts) => posts.map(({ id }) => id).sort();

const anyChange = fc.record(
  {
    title: fc.constantFrom("Salmon", "Cedar"),
    status: fc.constantFrom("published", "published", "draft", "archived"),
    audienceGroupIds: fc.constantFrom([], [], [BUILT_IN_GROUPS.staff]),
    featured: fc.boolean(),
    pinned: fc.boolean(),
    fromNow: fc.constantFrom(null, -MINUTE, STEP, 3 * STEP),
  },
  { requiredKeys: [] },
);
const anyStep = fc.record({ place: fc.nat(4), change: anyChange, jobsRun: fc.boolean() });

test("through any edits and schedules, readers see what the console holds, with one pin and one notice", async () => {
  const { admin, guest, app, edit } = await testConsole({ now: START });
  const posts = [];
  for (const { place, change, jobsRun } of fc.sample(anyStep, { seed: 2027, numRuns: 100 })) {
    const { fromNow, ...fields } = change;
    if (fromNow !== undefined) fields.publishAt = fromNow && toIso(Date.now() + fromNow);
    posts[place] = posts[place]
      ? await edit(posts[place], fields)
      : await admin.publish({ ...fields, notify: true });
    setClock(Date.now() + STEP);
    if (jobsRun) await app.jobs.runAll();

    const live = (await admin.get("/admin/posts?status=published")).items;
    const open = live.filter((post) => post.audienceGroupIds.length === 0);
    const { pinned, featured, items } = await guest.get("/feed");
    expect(idsOf([pinned ?? [], featured, items].flat())).toEqual(idsOf(open));
    expect(live.filter((post) => post.pinned).length).toBeLessThanOrEqual(1);
    expect(pinned).toEqual(open.find((post) => post.pinned) ?? null);
    expect(idsOf((await guest.get("/feed?q=salm")).items)).toEqual(
      idsOf(open.filter(({ title }) => title === "Salmon")),
    );
    if (!jobsRun) continue;
    const notices = await readAll(admin, "/notifications");
    expect(notices.map(({ targetId }) => targetId).sort()).toEqual(idsOf(live));
  }
}, 120_000);
