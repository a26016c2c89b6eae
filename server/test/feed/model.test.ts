import { BUILT_IN_GROUPS, HOUR, toIso } from "@tribal-news/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { setClock, testCommunity } from "../support";

const NOW = Date.parse("2027-03-01T12:00:00Z");
const groups = fc.subarray(Object.values(BUILT_IN_GROUPS));
const randomPost = fc.record({
  category: fc.constantFrom("news", "event", "job"),
  audienceGroupIds: fc.oneof(fc.constant([]), groups),
  status: fc.constantFrom("published", "published", "published", "draft", "archived"),
  featured: fc.boolean(),
  pinned: fc.integer({ min: 0, max: 9 }).map((roll) => roll === 5),
  publishAt: fc.integer({ min: -8, max: 1 }).map((hours) => toIso(NOW + hours * HOUR)),
  eventStart: fc.constant(toIso(NOW)),
});
const idsOf = (posts) => posts.map((post) => post.id);

function modelFeed(posts, groupIds, category) {
  const live = posts.filter((post) => post.status === "published" && post.publishAt <= toIso(NOW));
  const pin = live.findLast((post) => post.pinned);
  const seen = live
    .filter(({ audienceGroupIds: aim }) => !aim.length || aim.some((id) => groupIds.includes(id)))
    .filter((post) => !category || post.category === category)
    .sort((a, b) => (a.publishAt + a.id < b.publishAt + b.id ? 1 : -1));
  const rest = seen.filter((post) => post !== pin);
  const featured = rest.filter((post) => post.featured).slice(0, 5);
  const items = rest.filter((post) => !featured.includes(post));
  return {
    pinned: seen.includes(pin) ? pin.id : null,
    featured: idsOf(featured),
    items: idsOf(items),
  };
}

async function readFeed(reader, category) {
  const first = await reader.get(`/feed?category=${category}&cursor=`);
  const items = [...first.items];
  for (let page = first; page.nextCursor; items.push(...page.items)) {
    expect(page.items).toHaveLength(20);
    page = await reader.get(`/feed?category=${category}&cursor=${page.nextCursor}`);
    expect(page).toMatchObject({ alerts: [], pinned: null, featured: [] });
  }
  return { pinned: first.pinned?.id ?? null, featured: idsOf(first.featured), items: idsOf(items) };
}

test("the feed agrees with a simple model as random posts pile up", async () => {
  setClock(NOW);
  const community = await testCommunity();
  const admin = await community.join({ role: "admin" });
  const rounds = fc.tuple(fc.array(randomPost, { minLength: 5, maxLength: 15 }), groups);
  const posts = [];
  for (const [inputs, groupIds] of fc.sample(rounds, { seed: 2027, numRuns: 15 })) {
    for (const input of inputs) posts.push({ ...input, id: (await admin.publish(input)).id });
    const member = await community.join({ groupIds });
    for (const chip of ["", "news", "event", "job"]) {
      expect(await readFeed(member, chip)).toEqual(modelFeed(posts, groupIds, chip));
      expect(await readFeed(community.guest, chip)).toEqual(modelFeed(posts, [], chip));
    }
  }
});

test("45 posts with one publishing time are each read once", async () => {
  const { guest, join } = await testCommunity();
  const admin = await join({ role: "admin" });
  const publishing = Array.from({ length: 45 }, () =>
    admin.publish({ publishAt: "2020-01-01T00:00:00Z" }),
  );
  const ids = idsOf(await Promise.all(publishing));
  expect((await readFeed(guest, "")).items).toEqual(ids.sort().reverse());
});
