import { join, resolve } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { startCommunity } from "../../server/test/support/community";

export { PASSWORD } from "../../server/test/support/client";
export { expect };

export const WEB_DIR = resolve(process.env.WEB_DIR ?? "dist/web");

export const test = base.extend({
  /** The real server, on a new SQLite file, serving the web build. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async community({}, use) {
    const community = await startCommunity({ webDir: WEB_DIR });
    community.app.jobs.start();
    await use(community);
    await community.close();
  },
  async page({ page }, use) {
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error.stack));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

/** Opens a screen's `path`: signed in `as` one of the community's clients, as "guest", or as it was left. */
export async function openApp(page, community, { as, path = "" } = {}) {
  if (as) {
    await page.goto(`${community.url}/app/manifest.json`);
    const entry =
      as === "guest" ? ["continuesAsGuest", "yes"] : ["session", JSON.stringify(as.session)];
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
  }
  await page.goto(`${community.url}/app/${path}`);
}

/** A 320-point screen with the browser's text size at 200%. Call it before `openApp`. */
export async function enlargeText(page) {
  await page.setViewportSize({ width: 320, height: 640 });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
}

export const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
/** Screens underneath stay in the page, so only visible text counts. */
export const text = (page, words) => page.getByText(words).filter({ visible: true });
/** The last of that name, because the bottom bar's "Forms" follows the feed's chip. */
export const openTab = (page, name) =>
  page
    .getByRole("tab", { name: new RegExp(`^${name}\\b`) })
    .last()
    .click();

function findLayoutFaults() {
  const scrollsSideways = (node) =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  const isShown = (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]");
  const nameOf = (node) => node.getAttribute("aria-label") ?? node.textContent;
  const controls =
    "button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]";
  const tooSmall = [...document.querySelectorAll(controls)].filter((node) => {
    const { width, height } = node.getBoundingClientRect();
    return isShown(node) && Math.min(width, height) < 43.5;
  });
  const cutOff = [...document.querySelectorAll("[dir=auto]")].filter(
    (node) =>
      isShown(node) &&
      node.getBoundingClientRect().right > innerWidth + 1 &&
      !scrollsSideways(node),
  );
  return [
    ...tooSmall.map((node) => `under 44 points: ${nameOf(node)}`),
    ...cutOff.map((node) => `cut off: ${nameOf(node)}`),
  ];
}

/**
 * Checks the screen as it stands against WCAG 2.2 AA, for small targets and for text cut off. With
 * SCREENSHOT_DIR set, it also saves a picture there.
 */
export async function checkScreen(page, name) {
  await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
  await page.evaluate(() =>
    Promise.allSettled([
      document.fonts.ready,
      ...document.getAnimations().map((each) => each.finished),
    ]),
  );
  if (process.env.SCREENSHOT_DIR) {
    const file = `${name}-${page.viewportSize().width}.png`;
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, file) });
  }
  const tags = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
  const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect([...faults, ...(await page.evaluate(findLayoutFaults))], name).toEqual([]);
}
