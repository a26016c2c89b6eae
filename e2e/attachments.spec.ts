import sharp from "sharp";
import { jpeg, pdf, plainPicture } from "../server/test/media/files";
import { button, chooseFile, expect, openApp, signOut, test, text } from "./support";

const asPdf = (name, buffer = pdf()) => ({ name, mimeType: "application/pdf", buffer });

test("a file answer survives as a draft, reaches the office and prints there", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  const member = await community.join();
  const { id } = await admin.addForm({
    title: "Travel claim",
    fields: [{ key: "proof", label: "Receipt", type: "file", required: true }],
  });
  await openApp(page, community, { as: member, path: `forms/${id}` });
  await button(page, "Submit").click();
  await expect(button(page, "Choose a file: Receipt")).toBeFocused();
  await chooseFile(page, button(page, "Choose a file: Receipt"), asPdf("Ferry.pdf"));
  await expect(text(page, "Ferry.pdf")).toBeVisible();
  await expect(text(page, /^Draft saved$/)).toBeVisible();
  await page.reload();
  await expect(text(page, "Ferry.pdf")).toBeVisible();
  await button(page, "Submit").click();
  await expect(text(page, "The band office has your form")).toBeVisible();

  const { submission } = await member.get(`/forms/${id}`);
  await openApp(page, community, { as: admin, path: `console/submissions/${submission.id}` });
  await button(page, "Download").click();
  // Without a window, Chromium crashes on printing a PDF, so the last step is only noted.
  await page.evaluate(() =>
    document.addEventListener(
      "load",
      ({ target: { contentWindow, src } }) => {
        if (contentWindow) contentWindow.print = () => (window.printedUri = src);
      },
      true,
    ),
  );
  await button(page, "Print").click();
  await expect.poll(() => page.evaluate(() => window.printedUri)).toMatch(/^blob:/);
});

test("the Nation's logo heads the app for guests too, and keeps its clear ground", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  const buffer = await plainPicture(200, 200)
    .ensureAlpha()
    .extend({ top: 100, bottom: 100, left: 100, right: 100, background: clear })
    .png()
    .toBuffer();
  await openApp(page, community, { as: admin, path: "console/settings" });
  const logo = { name: "Logo.png", mimeType: "image/png", buffer };
  await chooseFile(page, button(page, /^Choose a photo/), logo);
  await expect(button(page, /^Remove/)).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Close").click();
  await button(page, "Save").click();
  await expect(text(page, "Saved")).toBeVisible();
  await button(page, "Back").click();
  await signOut(page);

  const shown = page.getByRole("banner").locator("img");
  await expect(shown).toHaveJSProperty("naturalWidth", 160);
  await expect(async () => {
    const { data, info } = await sharp(await shown.screenshot({ scale: "css" }))
      .raw()
      .toBuffer({ resolveWithObject: true });
    const redAt = (x, y) => data[(y * info.width + x) * info.channels];
    expect([redAt(22, 4) > 240, redAt(22, 22) < 80]).toEqual([true, true]);
  }).toPass();
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("two fingers zoom a photo, and not the page", async ({ page, community }) => {
    const admin = await community.join({ role: "admin" });
    const { key } = await admin.upload(await jpeg(), "Map.jpg");
    const post = await admin.publish({ imageKeys: [key] });
    await openApp(page, community, { as: "guest", path: `posts/${post.id}` });
    await button(page, /^Enlarge photo/).tap();
    const photo = page.getByRole("dialog").locator("img[src^=blob]").last();
    const width = async () => Math.round((await photo.boundingBox()).width);
    await expect.poll(width).toBe(390);

    const devtools = await page.context().newCDPSession(page);
    const touch = (type, reach) =>
      devtools.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: reach ? [-reach, reach].map((dx, id) => ({ id, x: 195 + dx, y: 420 })) : [],
      });
    await touch("touchStart", 40);
    for (const reach of [60, 80, 100, 120]) await touch("touchMove", reach);
    await touch("touchEnd");
    await expect.poll(width).toBe(3 * 390);
    expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  });
});
