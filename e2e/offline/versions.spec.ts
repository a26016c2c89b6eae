import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { button, expect, field, openApp, text, WEB_DIR } from "../support";
import { CHROMIUM } from "../support/chromium";
import { readyForNoSignal, setSignal, test as base } from "./support";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async webDir({}, use, testInfo) {
    const copy = testInfo.outputPath("web");
    await cp(WEB_DIR, copy, {
      recursive: true,
      filter: (path) => !/(sw\.js|\.html)\.(br|gz)$/.test(path),
    });
    await use(copy);
    await rm(copy, { recursive: true });
  },
});

/** Changes the page and its revision in the service worker's list, as a new build does. */
async function deploy(webDir, version) {
  const edit = async (name, pattern, replacement) => {
    const before = await readFile(join(webDir, name), "utf8");
    expect(before).toMatch(pattern);
    await writeFile(join(webDir, name), before.replace(pattern, replacement));
  };
  await edit("index.html", /<html[^>]*? lang/, `<html data-version="${version}" lang`);
  await edit("sw.js", /(?<=url:"index.html",revision:")\w+/, version);
}

const runs = (page, version) =>
  expect(page.locator("html")).toHaveAttribute("data-version", version);
const comeBackTo = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

test("a new version is offered to open tabs without disturbing them, and taken at the next start", async ({
  page,
  context,
  community,
  webDir,
}) => {
  await openApp(page, community, { as: await community.join() });
  await readyForNoSignal(page);
  const second = await context.newPage();
  await openApp(second, community, { path: "support/new" });
  await field(second, "Subject").fill("Half written");

  await deploy(webDir, "two");
  await comeBackTo(page);
  await button(page, "Update").click();
  await runs(page, "two");
  await expect(field(second, "Subject")).toHaveValue("Half written");
  await field(second, "Subject").fill("");
  await comeBackTo(second);
  await button(second, "Update").click();
  await runs(second, "two");
  await second.close();

  await expect(text(page, /^Updated/)).toBeVisible();
  await deploy(webDir, "three");
  await comeBackTo(page);
  await expect(button(page, "Update")).toBeVisible();
  await setSignal(page, community, false);
  await page.reload({ waitUntil: "commit" });
  await runs(page, "three");
  await expect(text(page, /last checked/)).toBeVisible();
});

test("Chromium finds the app fit to install", async ({ community }, testInfo) => {
  // Playwright's usual windows are private, and nothing installs from those.
  const browser = await chromium.launchPersistentContext(testInfo.outputPath("profile"), CHROMIUM);
  try {
    const page = await browser.newPage();
    await openApp(page, community, { as: "guest" });
    const devtools = await browser.newCDPSession(page);
    expect((await devtools.send("Page.getAppManifest")).errors).toEqual([]);
    expect(await devtools.send("Page.getInstallabilityErrors")).toEqual({
      installabilityErrors: [],
    });
    // The same question about a page with no manifest, to show that it is really being answered.
    await page.goto(`${community.url}/public`);
    expect((await devtools.send("Page.getInstallabilityErrors")).installabilityErrors).not.toEqual(
      [],
    );
  } finally {
    await browser.close();
  }
});
