import { resolve } from "node:path";
import { test as base, expect } from "@playwright/test";
import { startCommunity } from "../../server/test/support/community";

export { PASSWORD } from "../../server/test/support/client";
export { checkScreen } from "./checkScreen";
export { expect };

export const WEB_DIR = resolve(process.env.WEB_DIR ?? "dist/web");

/** The real server, on a new SQLite file, serving the web build and running its jobs. */
export async function serveApp(options) {
  const community = await startCommunity({ webDir: WEB_DIR, ...options });
  community.app.jobs.start();
  return community;
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async community({}, use) {
    const community = await serveApp();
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

/** A control by its whole name, or by a pattern. */
export const choice = (page, role, name) =>
  page.getByRole(role, { name, exact: typeof name === "string" });

export const button = (page, name) => choice(page, "button", name);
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

/** Presses `control`, and hands `file` to the picker that it opens. */
export async function chooseFile(page, control, file) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  await chooser.setFiles(file);
}

export async function signOut(page) {
  await openTab(page, "Me");
  await button(page, "Sign out").click();
  await button(page, "Yes, sign out").click();
  await expect(button(page, "Continue as guest")).toBeVisible();
}
