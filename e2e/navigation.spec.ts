import { checkScreen, enlargeText, expect, openApp, openTab, test, text } from "./support";

test("tabs have addresses, and the browser's back button follows them", async ({
  page,
  community,
}) => {
  await enlargeText(page);
  await openApp(page, community, { as: "guest" });
  await openTab(page, "Favourites");
  await expect(text(page, "Sign in to see this")).toBeVisible();
  await expect(page).toHaveURL(/\/app\/favourites$/);
  await checkScreen(page, "guest-favourites");
  await page.goBack();
  await expect(page.getByRole("tab", { name: "Feed" })).toHaveAttribute("aria-selected", "true");
});
