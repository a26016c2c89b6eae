import { checkScreen, enlargeText, expect, field, openApp, openTab, test, text } from "./support";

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

test("a screen whose download failed can be tried again", async ({ page, community }) => {
  await page.route("**/lateScreens-*", (route) => route.abort());
  await openApp(page, community, { as: await community.join({ name: "Wren Sampleton" }) });
  await openTab(page, "Me");
  await expect(text(page, "This could not be loaded")).toBeVisible();
  await page.unroute("**/lateScreens-*");
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(text(page, "Wren Sampleton")).toBeVisible();
});

test("Sign-in sends on someone who is signed in, and a reload asks before it drops their words", async ({
  page,
  community,
}) => {
  await openApp(page, community, { as: await community.join(), path: "sign-in" });
  await expect(text(page, "No posts yet")).toBeVisible();
  await openApp(page, community, { path: "support/new" });
  await field(page, "Message").click();
  await field(page, "Message").pressSequentially("Help");
  const asked = page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await asked;
  await expect(field(page, "Message")).toHaveValue("Help");
});
