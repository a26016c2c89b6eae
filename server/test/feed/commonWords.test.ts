import { expect, test } from "vitest";
import { testCommunity } from "../support";

test("a search for very common words pages like one for rare words", async () => {
  const { join, guest } = await testCommunity();
  const admin = await join({ role: "admin" });
  // Fifty words that start alike in each post make their prefix common with few posts.
  const body = Array.from({ length: 50 }, (_, index) => `salmon${index}`).join(" ");
  for (let count = 0; count < 25; count++) await admin.publish({ title: "Harvest", body });
  await admin.publish({ title: "Unrelated" });
  const read = async (q) => {
    const first = await guest.get(`/feed?q=${q}`);
    return [...first.items, ...(await guest.get(`/feed?q=${q}&cursor=${first.nextCursor}`)).items];
  };
  const common = await read("sa+salm");
  expect(common).toHaveLength(25);
  expect(common).toEqual(await read("harvest"));
});
