import { CATEGORIES } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { seedDemo } from "../../src/demo/seed";
import { testCommunity } from "../support";
import { clientFor } from "../support/client";

test("the demo has every kind of post, alerts in effect, and work waiting for a member", async () => {
  const { app, url, guest } = await testCommunity();
  const clock = Date.now;
  const { email, password } = (await seedDemo(app)).find(({ role }) => role === "member");
  expect(Date.now).toBe(clock);
  const member = clientFor(url, await guest.post("/auth/login", { email, password }));

  const { alerts, pinned, featured, items } = await member.get("/feed");
  expect(alerts.map(({ alert }) => alert.severity)).toEqual(["emergency", "advisory"]);
  expect(featured.map(({ images }) => images.length > 0)).toEqual([true, true, true]);
  expect(new Set(items.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  expect(pinned.title).toBe("Housing applications are open");
  expect((await guest.get("/feed")).pinned).toBeNull();
  expect((await member.get("/requests")).items).toMatchObject([{ status: "pending" }]);
  expect((await member.get("/tickets")).items).toMatchObject([{ status: "answered" }]);
});
