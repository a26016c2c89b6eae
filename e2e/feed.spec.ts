import { BUILT_IN_GROUPS, DAY } from "@tribal-news/contract";
import { button, expect, openApp, openTab, test, text } from "./support";

const cards = (page) => page.getByRole("link");
const eventStart = new Date(Date.now() + 7 * DAY).toISOString();

test("acceptance check 1: an empty feed says so", async ({ page, community }) => {
  await openApp(page, community);
  await button(page, "Continue as guest").click();
  await expect(text(page, "No posts yet")).toBeVisible();
});

test("acceptance checks 2, 3, 4 and 5", async ({ page, community }) => {
  const admin = await community.join({ role: "admin" });
  await admin.publish({ title: "Housing applications are open", pinned: true });
  await admin.publish({
    title: "Band meeting",
    category: "event",
    eventStart,
    location: "School gym",
  });
  await admin.publish({
    title: "Payroll",
    featured: true,
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  await openApp(page, community, { as: await community.join({ role: "staff" }) });
  await expect(text(page, "Payroll")).toBeVisible();

  await openApp(page, community, { as: await community.join() });
  await expect(cards(page)).toHaveText([/Housing applications/, /Band meeting/]);
  await openTab(page, "Events");
  await openTab(page, "Upcoming");
  await expect(cards(page)).toHaveText([/Band meeting/]);

  await cards(page).click();
  await button(page, "Like").click();
  await page.goBack();
  await openTab(page, "Favourites");
  await expect(cards(page)).toHaveText([/Band meeting/]);
  await button(page, /^Liked/).click();
  await expect(text(page, "Like posts to keep them here.")).toBeVisible();
});

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("the app starts with the server down, with views that were never opened", async ({
    page,
    community,
  }) => {
    const admin = await community.join({ role: "admin" });
    await admin.publish({ title: "Nurse", category: "job" });
    await openApp(page, community, { as: "guest" });
    await expect
      .poll(
        () =>
          page.evaluate(
            () =>
              !!navigator.serviceWorker.controller &&
              Object.keys(localStorage).some((key) => key.includes('"open"')),
          ),
        { timeout: 60_000 },
      )
      .toBe(true);
    await community.stop();
    await page.reload();
    await expect(text(page, /last checked today/)).toBeVisible();
    await openTab(page, "Jobs");
    await expect(cards(page)).toHaveText([/Nurse/]);
  });
});

test("a new post waits behind a button while someone is reading", async ({ page, community }) => {
  const admin = await community.join({ role: "admin" });
  for (let number = 0; number < 25; number++) await admin.publish({ title: `Notice ${number}` });
  await openApp(page, community, { as: "guest" });
  await text(page, "Notice 24").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(text(page, "Notice 0")).toBeVisible({ timeout: 300 });
  }).toPass();
  await admin.publish({ title: "Road closed" });
  await button(page, "New posts").click();
  await expect(text(page, "Road closed")).toBeInViewport();
});

test("a feed that has not changed is not downloaded again", async ({ page, community }) => {
  const admin = await community.join({ role: "admin" });
  await admin.publish({ title: "Open house" });
  await openApp(page, community, { as: await community.join() });
  await expect(text(page, "Open house")).toBeVisible();
  const unchanged = page.waitForResponse((reply) => reply.status() === 304);
  await admin.publish({ title: "Road closed" });
  await unchanged;
  await expect(text(page, "Road closed")).toBeVisible();
  await expect(text(page, "Offline")).toHaveCount(0);
});
