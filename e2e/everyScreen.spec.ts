import { button, checkScreen, enlargeText, expect, openApp, test, text } from "./support";
import { OFFICE_STOPS, PUBLISHING_STOPS } from "./tour/consoleStops";
import { NEWCOMER_STOPS, PAPERWORK_STOPS, READER_STOPS } from "./tour/readerStops";
import { routeNames } from "./tour/routeNames";
import { buildWorld } from "./tour/world";

/**
 * A stop is a screen: its `path`, its `title`, words that it `shows` once loaded, and a `visit` to
 * its sheets and other states.
 */
const TOURS = [
  { name: "signing in", stops: NEWCOMER_STOPS },
  { name: "reading", role: "member", stops: READER_STOPS },
  { name: "paperwork", role: "member", stops: PAPERWORK_STOPS },
  { name: "publishing", role: "admin", stops: PUBLISHING_STOPS },
  { name: "the office", role: "admin", stops: OFFICE_STOPS },
];

const SIZES = {
  "at the usual size": () => {},
  "with 200% text on a 320-point screen": enlargeText,
};

async function reach(locator) {
  await locator.scrollIntoViewIfNeeded();
  await expect(locator).toBeInViewport({ ratio: 0.99 });
}

async function stopAt(page, screen, { title, shows, visit }, world) {
  const check = (state) => checkScreen(page, `${screen}-${state}`);
  async function sheet(opener, state) {
    await button(page, opener).first().click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await check(state);
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
  await expect(page).toHaveTitle([...new Set([title, "Sample Nation"])].join(" · "));
  if (shows) await expect(text(page, shows).first()).toBeVisible();
  await checkScreen(page, screen);
  await visit?.({ page, world, check, sheet, reach });
}

test("the tours stop at every screen", () => {
  const visited = TOURS.flatMap(({ stops }) => Object.keys(stops));
  expect(visited.sort()).toEqual(routeNames().sort());
});

for (const [size, prepare] of Object.entries(SIZES)) {
  for (const { name, role, stops } of TOURS) {
    test(`the screens of ${name} can be read and used ${size}`, async ({ page, community }) => {
      test.slow();
      const world = await buildWorld(community);
      await prepare(page);
      let as = world.people[role];
      for (const [screen, stop] of Object.entries(stops)) {
        await test.step(screen, async () => {
          await openApp(page, community, { as, path: stop.path(world) });
          await stopAt(page, screen, stop, world);
        });
        as = undefined;
      }
    });
  }
}
