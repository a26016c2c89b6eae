import { join } from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const TALLEST_PICTURE = 4000;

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
  const cutOff = [...document.querySelectorAll("[dir=auto]")].filter((node) => {
    const { left, right } = node.getBoundingClientRect();
    return isShown(node) && (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
  });
  return [
    ...tooSmall.map((node) => `under 44 points: ${nameOf(node)}`),
    ...cutOff.map((node) => `cut off: ${nameOf(node)}`),
  ];
}

/** Saves the screen as it is seen and, if it scrolls, once more at its whole length. */
async function photograph(page, name) {
  const size = page.viewportSize();
  const stem = join(process.env.SCREENSHOT_DIR, `${name}-${size.width}`);
  await page.screenshot({ path: `${stem}.png` });
  const unseen = await page.evaluate(() => {
    const top = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document;
    const scrollers = [...top.querySelectorAll("div")].filter(
      (node) => getComputedStyle(node).overflowY === "auto",
    );
    return Math.max(0, ...scrollers.map((node) => node.scrollHeight - node.clientHeight));
  });
  if (unseen === 0) return;
  const scrolled = await page.evaluateHandle(() =>
    [...document.querySelectorAll("div")].map((node) => [node, node.scrollTop]),
  );
  await page.setViewportSize({ ...size, height: Math.min(size.height + unseen, TALLEST_PICTURE) });
  await page.screenshot({ path: `${stem}-whole.png` });
  await page.setViewportSize(size);
  await scrolled.evaluate((places) => places.forEach(([node, top]) => (node.scrollTop = top)));
}

/**
 * Checks the screen as it stands against WCAG 2.2 AA, for small targets and for text cut off. With
 * SCREENSHOT_DIR set, it also saves pictures there.
 */
export async function checkScreen(page, name) {
  await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
  await page.evaluate(() => {
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations < Infinity);
    return Promise.allSettled([document.fonts.ready, ...ending.map((each) => each.finished)]);
  });
  // Polled, since tabs slide by script, which the browser does not list among its animations.
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutFaults), name)
    .toEqual([]);
  // The app has no frames, and the legacy mode spares a second page for each check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_22_AA)
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(faults, name).toEqual([]);
  if (process.env.SCREENSHOT_DIR) await photograph(page, name);
}
