import { button, expect, openApp, openTab, test, text } from "./support";

const cards = (page) => page.getByRole("link", { name: /^Notice/ });

async function publishNotices(community, count) {
  const admin = await community.join({ role: "admin" });
  const start = Date.now() - count * 1000;
  for (let number = 0; number < count; number++) {
    const body = "Bring a dish to share. ".repeat(number % 6);
    await admin.publish({
      title: `Notice ${number}`,
      body,
      publishAt: new Date(start + number * 1000),
    });
  }
  return admin;
}

async function wheelTo(page, title, step) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, step);
    await expect(page.getByText(title, { exact: true })).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
}

test("the page's order stays the order on screen, and the place is kept after a post or a tab", async ({
  page,
  community,
}) => {
  await publishNotices(community, 70);
  await openApp(page, community, { as: await community.join() });
  await text(page, "Notice 69").waitFor();
  await wheelTo(page, "Notice 5", 500);
  await wheelTo(page, "Notice 25", -400);
  const tops = await cards(page).evaluateAll((all) =>
    // A row may be unmounted between being found and being measured.
    all.filter((card) => card.isConnected).map((card) => card.getBoundingClientRect().top),
  );
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  expect(tops.length).toBeLessThan(60);

  await text(page, "Notice 25").click();
  await expect(button(page, "Like")).toBeVisible();
  await page.goBack();
  await expect(text(page, "Notice 25")).toBeInViewport();
  await openTab(page, "Favourites");
  await expect(text(page, "Like posts to keep them here.")).toBeVisible();
  await openTab(page, "Feed");
  await expect(text(page, "Notice 25")).toBeInViewport();
});

test("the keyboard turns the carousel, opens a post and follows its link", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  const body = `## Agenda\n\nSee [the notices](${community.url}/public), or call 250-555-0112.`;
  await admin.publish({ title: "Feast", featured: true, body });
  await admin.publish({ title: "Canoe races", featured: true });
  await openApp(page, community, { as: "guest" });
  await expect(text(page, "Feast")).not.toBeInViewport();
  await button(page, "Show featured post 2 of 2").last().press("Enter");
  await expect(text(page, "Feast")).toBeInViewport();

  await page.getByRole("link", { name: /^Feast/ }).press("Enter");
  await expect(page.getByRole("heading", { name: "Agenda" })).toBeVisible();
  await expect(page.getByRole("link", { name: "250-555-0112", exact: true })).toHaveAttribute(
    "href",
    "tel:+12505550112",
  );
  const opened = page.context().waitForEvent("page");
  await page.getByRole("link", { name: "the notices", exact: true }).press("Enter");
  await expect(await opened).toHaveURL(`${community.url}/public`);
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("pulling the feed down refreshes it", async ({ page, community }) => {
    const admin = await publishNotices(community, 2);
    // Without the live stream, only the pull can bring the new post.
    await page.route("**/live", () => {});
    await openApp(page, community, { as: "guest" });
    await expect(cards(page)).toHaveCount(2);
    await admin.publish({ title: "Notice of a feast" });

    const devtools = await page.context().newCDPSession(page);
    const touch = (type, ...ys) =>
      devtools.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: ys.map((y) => ({ x: 200, y })),
      });
    await touch("touchStart", 200);
    for (const y of [240, 300, 360]) await touch("touchMove", y);
    await expect(page.getByRole("progressbar")).toBeVisible();
    await touch("touchEnd");
    await expect(text(page, "Notice of a feast")).toBeVisible({ timeout: 5000 });
  });
});

test("reaching the end during a slow refresh loads more once it is over", async ({
  page,
  community,
}) => {
  await publishNotices(community, 25);
  await openApp(page, community, { as: "guest" });
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain("Notice 5");
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`${community.url}/feed*`, (route) => released.then(() => route.continue()));
  await Promise.all([page.waitForRequest(`${community.url}/feed*`), page.reload()]);
  await wheelTo(page, "Notice 5", 800);
  await button(page, "Show more").scrollIntoViewIfNeeded();
  release();
  await expect(page.getByText("Notice 4", { exact: true })).toBeAttached();
});
