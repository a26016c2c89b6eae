import { button, checkScreen, expect, field, openApp, test, text } from "./support";

test("an alert is sent in four taps, updated and ended from the console", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  await openApp(page, community, { as: admin, path: "console" });
  await button(page, "Send an alert").click();
  await expect(text(page, "What is happening?")).toBeVisible();
  await checkScreen(page, "alert-starts");
  await button(page, /^Evacuation alert/).click();
  await field(page, "Area (optional)").fill("Lake Road");
  await checkScreen(page, "alert-editor");
  await button(page, "Review and send").click();
  await checkScreen(page, "alert-confirm");
  await button(page, "Send alert now").click();
  await expect(text(page, "Addressed to 1 account")).toBeVisible();
  await checkScreen(page, "alert-control");

  await button(page, "Send an update").click();
  await field(page, "What has changed").fill("The wind has dropped.");
  await checkScreen(page, "alert-update");
  await button(page, "Review and send").click();
  await button(page, "Send update now").click();
  await expect(text(page, /Latest update: The wind has dropped/)).toBeVisible();

  await button(page, "Give the all-clear").click();
  await button(page, "Send all-clear now").click();
  await expect(text(page, /^Ended today/)).toBeVisible();
  const { items } = await admin.get("/admin/alerts");
  expect(items).toMatchObject([{ alert: { area: "Lake Road", ending: "allClear" } }]);
});
