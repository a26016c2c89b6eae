import { readFile } from "node:fs/promises";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { jpeg, noisyPicture, pdf, plainPicture } from "../server/test/media/files";
import {
  button,
  checkScreen,
  chooseFile,
  enlargeText,
  expect,
  field,
  openApp,
  test,
  text,
} from "./support";

const NAME = "Tk’emlúps ᐊᐱᐦ.pdf";
const STAFF_ONLY = { audienceGroupIds: [BUILT_IN_GROUPS.staff] };

async function saved(page, control) {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

const keptFiles = (page) =>
  page.evaluate(async () => {
    const names = (await caches.keys()).filter((name) => name.startsWith("files:"));
    return (await Promise.all(names.map(async (name) => (await caches.open(name)).keys()))).flat()
      .length;
  });

/** Leaves the app's own code within reach, as its service worker would. */
const cutOffApi = (page) =>
  page.route(
    (url) => !url.pathname.startsWith("/app/") && url.protocol === "http:",
    (route) => route.abort(),
  );

async function openDocument(page, community, bytes = pdf(300_000), name = NAME) {
  const admin = await community.join({ role: "admin", groupIds: [BUILT_IN_GROUPS.staff] });
  const { key } = await admin.upload(bytes, name);
  const post = await admin.publish({
    category: "document",
    title: "Council minutes",
    documentKey: key,
    ...STAFF_ONLY,
  });
  const reader = await community.join({ groupIds: [BUILT_IN_GROUPS.staff] });
  await openApp(page, community, { as: reader, path: `posts/${post.id}` });
  return { admin, post };
}

test("acceptance check 10: Add to calendar saves the event with matching times", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin", groupIds: [BUILT_IN_GROUPS.staff] });
  const event = {
    category: "event",
    title: "Salmon feast",
    location: "Hall",
    eventStart: "2099-07-10T18:00:00-04:00",
  };
  const post = await admin.publish({ ...event, ...STAFF_ONLY });
  await openApp(page, community, { as: admin, path: `posts/${post.id}` });
  const { name, bytes } = await saved(page, button(page, /^Add to calendar/));
  expect(name).toBe("Salmon feast.ics");
  expect(bytes.toString().split("\r\n")).toEqual(
    expect.arrayContaining([
      "DTSTART:20990710T220000Z",
      "DTEND:20990710T230000Z",
      "SUMMARY:Salmon feast",
      "LOCATION:Hall",
    ]),
  );
});

test("a document saves under its own name, is there with no signal, and goes when it is withdrawn", async ({
  page,
  community,
}) => {
  const { admin, post } = await openDocument(page, community);
  await expect(text(page, "PDF · 293 KB")).toBeVisible();
  expect(await saved(page, button(page, "Download"))).toEqual({ name: NAME, bytes: pdf(300_000) });
  await checkScreen(page, "document-kept");

  await cutOffApi(page);
  await page.reload();
  await expect(text(page, "Opens with no signal")).toBeVisible();
  await page.unrouteAll();
  await admin.patch(`/admin/posts/${post.id}`, { status: "archived" });
  await page.reload();
  await expect.poll(() => keptFiles(page)).toBe(0);
});

test("a download that gets 404 or stalls says so and keeps nothing", async ({
  page,
  community,
}) => {
  await enlargeText(page);
  await openDocument(page, community);
  await page.route(/media\/[^/]+$/, (route) => route.fulfill({ status: 404, json: {} }), {
    times: 1,
  });
  await button(page, "Download").click();
  await expect(text(page, "Download failed, retry")).toBeVisible();
  await checkScreen(page, "document-failed");

  await page.route(/media\/[^/]+$/, () => {});
  await button(page, "Try again").click();
  await expect(page.getByRole("progressbar", { name: "Downloading" })).toBeVisible();
  await checkScreen(page, "document-downloading");
  await expect(text(page, "Download failed, retry")).toBeVisible({ timeout: 30_000 });
  expect(await keptFiles(page)).toBe(0);
  await page.unrouteAll();
  expect((await saved(page, button(page, "Try again"))).name).toBe(NAME);
});

test("a JPEG prints by itself, without the app around it", async ({ page, community }) => {
  await page.addInitScript(
    () => (window.print = () => (top.printedWidth = document.images[0].naturalWidth)),
  );
  await openDocument(page, community, await jpeg(), "Poster.jpg");
  await saved(page, button(page, "Download"));
  await button(page, "Print").click();
  await expect.poll(() => page.evaluate(() => window.printedWidth)).toBe(600);
});

test("restricted photos show in a gallery, zoom on the full screen, and stay with no signal", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin", groupIds: [BUILT_IN_GROUPS.staff] });
  const imageKeys = [];
  for (const colour of ["#2a7f62", "#b4632b", "#31578c"]) {
    imageKeys.push(
      (await admin.upload(await plainPicture(1500, 1000, colour).jpeg().toBuffer(), "a.jpg")).key,
    );
  }
  const post = await admin.publish({
    imageKeys,
    imageAlts: { [imageKeys[0]]: "The new hall" },
    ...STAFF_ONLY,
  });
  await openApp(page, community, { as: admin, path: `posts/${post.id}` });
  const lead = button(page, "Enlarge photo 1 of 3: The new hall");
  await expect(lead.locator("img[src^=blob]")).toHaveJSProperty("naturalWidth", 960);

  await cutOffApi(page);
  await page.reload();
  await lead.click();
  const large = page.getByRole("dialog").locator("img[src^=blob]").last();
  await expect(large).toHaveJSProperty("naturalWidth", 960);
  await button(page, "Zoom in").click();
  expect((await large.boundingBox()).width).toBeCloseTo(390 * 1.6, 0);
  await button(page, "Zoom out").click();
  for (const scale of [2.5, 1]) {
    await page.mouse.dblclick(200, 400);
    await expect.poll(async () => (await large.boundingBox()).width).toBeCloseTo(390 * scale, 0);
  }
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole("heading", { name: "Photo 2 of 3" })).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a large photo is shrunk before it is sent, and one that cannot be read is named", async ({
  page,
  community,
}) => {
  await openApp(page, community, { as: await community.join(), path: "support/new" });
  const choose = (file) => chooseFile(page, button(page, /^Choose a photo/), file);
  await field(page, "Subject").fill("Still here");
  await choose({
    name: "IMG_7.heic",
    mimeType: "image/heic",
    buffer: Buffer.from("not for a browser"),
  });
  await expect(text(page, /IMG_7.heic: This photo could not be read/)).toBeVisible();
  await checkScreen(page, "file-refused");

  await choose({
    name: "ᐊᐱᐦ.jpg",
    mimeType: "image/jpeg",
    buffer: await noisyPicture(3000, 1500).jpeg().toBuffer(),
  });
  await expect(button(page, /^Remove/)).toBeVisible();
  await checkScreen(page, "file-chosen");
  const rows = await community.store.db.selectFrom("media").select(["name", "width"]).execute();
  expect(rows).toEqual([{ name: "ᐊᐱᐦ.jpg", width: 2048 }]);
  await expect(field(page, "Subject")).toHaveValue("Still here");
});
