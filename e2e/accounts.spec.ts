import { setupLink } from "../server/src/accounts/setup";
import { button, choice, expect, field, openApp, openTab, PASSWORD, test, text } from "./support";

async function mailedCode(community, count) {
  await expect.poll(async () => (await community.mail()).length).toBe(count);
  return /\d{6}/.exec((await community.mail()).at(-1).subject)[0];
}

test("the first run names the Nation, and its administrator sorts people into groups", async ({
  page,
  community,
}) => {
  const ada = await community.join({
    name: "Ada Tłı̨chǫ Sample",
    email: "ada.with.a.long.address@example.org",
  });
  const ben = await community.join({ name: "Ben Sample" });
  await page.goto(await setupLink(community.app));
  await field(page, "Nation’s name").fill("Cedar Lake Nation");
  await button(page, /^Time zone/).click();
  await field(page, "Search by city or province").fill("atlantic");
  await choice(page, "radio", "Halifax").click();
  await field(page, "Name").fill("First Admin");
  await field(page, "E-mail").fill("first@example.org");
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Finish set-up").click();
  await expect(text(page, /No e-mail is being sent/)).toBeVisible();
  expect(await community.guest.get("/community")).toMatchObject({
    name: "Cedar Lake Nation",
    timeZone: "America/Halifax",
  });

  await button(page, "Groups").click();
  await button(page, "New group").click();
  await field(page, "Group name").fill("Elders");
  await button(page, "Save").click();
  await expect(button(page, /^Elders/)).toBeVisible();
  await button(page, "Back").click();

  await button(page, "People").click();
  await expect(button(page, /^Ada/)).toBeVisible();
  await button(page, /^Ada/).click();
  await button(page, "Close").click();
  await button(page, "Add several to a group").click();
  for (const { user } of [ada, ben]) await choice(page, "checkbox", user.name).click();
  await button(page, "Add 2").click();
  await choice(page, "radio", "Elders").click();
  await button(page, "Add to group").click();
  await expect(text(page, "Added to Elders")).toBeVisible();
  for (const person of [ada, ben]) expect((await person.get("/me")).groupNames).toEqual(["Elders"]);

  await openApp(page, community, { path: "console/settings" });
  await expect(field(page, "Nation’s name")).toHaveValue("Cedar Lake Nation");
});

test("a person registers, signs out, resets their password and deletes the account", async ({
  page,
  community,
}) => {
  const email = "ada@example.org";
  await openApp(page, community);
  await expect(button(page, "Continue as guest")).toBeVisible();
  await button(page, "Create an account").click();
  await field(page, "Name").fill("Ada Sample");
  await field(page, "E-mail").fill(email);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Send my code").click();
  await field(page, "Six-digit code").fill(await mailedCode(community, 1));
  await button(page, "Confirm").click();

  await openTab(page, "Me");
  await expect(text(page, email)).toBeVisible();
  await button(page, "Sign out").click();
  await button(page, "Yes, sign out").click();

  await expect(field(page, "E-mail")).toHaveValue("");
  await button(page, "Forgot your password?").click();
  await expect(button(page, "Send my code")).toBeVisible();
  await field(page, "E-mail").fill(email);
  await button(page, "Send my code").click();
  await field(page, "Six-digit code").fill(await mailedCode(community, 2));
  await field(page, "New password").fill("a new password");
  await button(page, "Set new password").click();

  await openTab(page, "Me");
  await button(page, "Delete account").click();
  await field(page, "Password").fill("a new password");
  await button(page, "Delete for good").click();
  await expect(button(page, "Continue as guest")).toBeVisible();
  const login = { email, password: "a new password" };
  expect((await community.guest.send("POST", "/auth/login", login)).status).toBe(401);
});

for (const stays of [false, true]) {
  test(`a sign-in ${stays ? "that is asked to stay outlives" : "ends with"} its tab`, async ({
    page,
    context,
    community,
  }) => {
    const { user } = await community.join();
    await openApp(page, community);
    await field(page, "E-mail").fill(user.email);
    await field(page, "Password").fill(PASSWORD);
    if (stays) await choice(page, "checkbox", "Stay signed in").click();
    await field(page, "Password").press("Enter");
    await openTab(page, "Me");
    await page.close();

    const next = await context.newPage();
    await openApp(next, community, { path: "me" });
    await expect(text(next, stays ? user.email : "Sign in to see this")).toBeVisible();
  });
}
