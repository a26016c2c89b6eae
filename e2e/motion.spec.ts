import { button, enlargeText, expect, field, openApp, test, text } from "./support";

/** Notes, frame by frame, each look that a sheet, a skeleton and a toast take on. */
function watchLooks() {
  const looks = (window.looks = { sheet: [], skeleton: [], toast: [] });
  const parts = {
    sheet: "[aria-modal]",
    skeleton: "[role=progressbar][aria-label=Loading]",
    toast: "[role=alert]",
  };
  const opacityOf = (node) =>
    node ? getComputedStyle(node).opacity * opacityOf(node.parentElement) : 1;
  (function look() {
    for (const [name, selector] of Object.entries(parts)) {
      const node = document.querySelector(selector);
      if (node) looks[name].push(`${opacityOf(node)}`);
    }
    requestAnimationFrame(look);
  })();
  document.addEventListener("animationstart", ({ target }) => {
    if (target.querySelector("[aria-modal]")) looks.sheet.push("animated");
  });
}

const ENOUGH_FRAMES = 30;

async function partsInMotion(page, community) {
  await page.addInitScript(watchLooks);
  const watch = (name) =>
    page.waitForFunction(
      ([part, frames]) => window.looks[part].length > frames,
      [name, ENOUGH_FRAMES],
    );
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route("**/admin/groups*", (route) => held.then(() => route.continue()));
  const admin = await community.join({ role: "admin" });
  await openApp(page, community, { as: admin, path: "console" });
  await button(page, "Groups").click();
  await watch("skeleton");
  release();
  await button(page, "Back").click();
  await button(page, "Settings").click();
  await button(page, /^Time zone:/).click();
  await watch("sheet");
  await button(page, "Close").click();
  await button(page, "Save").click();
  await watch("toast");
  const looks = await page.evaluate(() => window.looks);
  const isBetween = (look) => look !== "0" && look !== "1";
  return Object.keys(looks).filter((name) => looks[name].some(isBetween));
}

test("sheets and skeletons move by default", async ({ page, community }) => {
  expect(await partsInMotion(page, community)).toEqual(
    expect.arrayContaining(["sheet", "skeleton"]),
  );
});

test("sheets, skeletons and toasts keep still when motion is reduced", async ({
  page,
  community,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  expect(await partsInMotion(page, community)).toEqual([]);
});

test("a toast stays clear of a tall footer", async ({ page, community }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await enlargeText(page);
  const admin = await community.join({ role: "admin" });
  const { id } = await admin.addForm({
    fields: [{ key: "name", label: "Your name", type: "text" }],
  });
  await openApp(page, community, { as: admin, path: `forms/${id}` });
  await field(page, "Your name").waitFor();
  await page.context().setOffline(true);
  await field(page, "Your name").fill("Wren");
  const note = text(page, /^Draft saved on/);
  await expect(note).toBeVisible();
  await button(page, "Submit").click();
  const toast = page.getByRole("alert").filter({ hasText: "You're offline" });
  await expect(toast).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const { y, height } = await toast.boundingBox();
    expect(y + height).toBeLessThanOrEqual((await note.boundingBox()).y);
  }).toPass();
});
