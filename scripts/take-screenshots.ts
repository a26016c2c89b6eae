// Rewrites docs/images from the demo community. Run `npm run build` first, or name a web build in WEB_DIR.
import { join, resolve } from "node:path";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { CHROMIUM } from "../e2e/support/chromium";
import { joinDemo } from "../e2e/support/demo";
import { openApp, text, WEB_DIR } from "../e2e/support/index";
import { startCommunity } from "../server/test/support/community";

const FOLDER = resolve(process.env.SCREENSHOT_DIR ?? "docs/images");
const SETTLE_MILLISECONDS = 1500;

const community = await startCommunity({ webDir: WEB_DIR });
const browser = await chromium.launch(CHROMIUM);

async function photograph(name, as, path, prepare) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    timezoneId: "America/Vancouver",
    locale: "en-CA",
    serviceWorkers: "block",
  });
  await openApp(page, community, { as, path });
  await page.getByRole("heading").filter({ visible: true }).first().waitFor();
  await prepare?.(page);
  await page
    .getByRole("progressbar")
    .filter({ visible: true })
    .first()
    .waitFor({ state: "hidden" });
  await page.waitForTimeout(SETTLE_MILLISECONDS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
  await page.close();
}

try {
  const { member, admin } = await joinDemo(community);
  const { alerts, pinned } = await member.get("/feed");

  await photograph("feed", member, "feed");
  await photograph("alert", member, `posts/${alerts[0].id}`);
  await photograph("events", member, "feed", async (page) => {
    await text(page, /^Events$/).click();
    await text(page, /^Upcoming$/).click();
  });
  await photograph("console", admin, "console");
  await photograph("alert-editor", admin, "console/alerts/new");
  await photograph("alert-control", admin, `console/alerts/${alerts[0].id}`);
  await photograph("posts", admin, "console/posts");
  await photograph("post-editor", admin, `console/post/${pinned.id}`);
  await photograph("people", admin, "console/people");
} finally {
  await browser.close();
  await community.close();
}
