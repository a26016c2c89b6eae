import { button, expect, openApp, openTab, test } from "./support";

test("the Inbox fills with no reload, and an item opens its post", async ({ page, community }) => {
  const admin = await community.join({ role: "admin" });
  await openApp(page, community, { as: await community.join() });
  await openTab(page, "Inbox");
  await expect(page.getByText("Nothing in your Inbox yet")).toBeVisible();

  const post = await admin.publish({ title: "The hall reopens on Monday", notify: true });
  await admin.publish({
    kind: "alert",
    title: "Boil your water",
    alert: { severity: "advisory", instructions: "Boil tap water for one minute before use." },
  });
  await expect(page.getByRole("tab", { name: "Inbox, 2 unread" })).toBeVisible();

  await button(page, /^The hall reopens on Monday, Unread/).click();
  await expect(page).toHaveURL(new RegExp(post.id));
  await page.goBack();
  await expect(page.getByRole("tab", { name: "Inbox, 1 unread" })).toBeVisible();
});
