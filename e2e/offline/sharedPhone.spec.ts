import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { jpeg } from "../../server/test/media/files";
import { button, checkScreen, expect, field, openApp, openTab, signOut, text } from "../support";
import { banner, likesOf, readyForNoSignal, setSignal, signIn, storedIn, test } from "./support";

async function staffOffice(community) {
  const admin = await community.join({ role: "admin" });
  const { key } = await admin.upload(await jpeg(), "desk.jpg");
  const open = await admin.publish({ title: "Open house" });
  await admin.publish({
    title: "Payroll",
    notify: true,
    imageKeys: [key],
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  return { admin, open, staff: await community.join({ role: "staff" }) };
}

test("after a sign-out the next person finds no Staff post, draft or waiting message, and none is sent", async ({
  page,
  community,
}) => {
  const { admin, staff } = await staffOffice(community);
  const member = await community.join();
  const form = await admin.addForm({
    fields: [{ key: "name", label: "Your name", type: "text", required: false }],
  });
  const ticket = await staff.post("/tickets", { subject: "No sound", text: "Since May" });
  await openApp(page, community);
  await signIn(page, staff);
  await expect(page.locator("img[src^='blob:']")).toBeVisible();
  await readyForNoSignal(page);
  await openApp(page, community, { path: `support/${ticket.id}` });
  await expect(text(page, "Since May")).toBeVisible();

  await setSignal(page, community, false);
  await field(page, "Message").fill("Still silent");
  await button(page, "Send").click();
  await expect(text(page, "Waiting to send")).toBeVisible();
  await openApp(page, community, { path: `forms/${form.id}` });
  await field(page, "Your name").fill("Wren");
  await expect(text(page, /^Draft saved on this/)).toBeVisible();
  await openApp(page, community, { path: "me" });
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText(/\b2 /);
  await checkScreen(page, "offline-sign-out");
  await button(page, "Sign out anyway").click();
  await expect(button(page, "Continue as guest")).toBeVisible();
  const traces = new RegExp(`Payroll|Wren|Still silent|Since May|${staff.user.id}`);
  await expect.poll(() => storedIn(page)).not.toMatch(traces);

  await setSignal(page, community, true);
  await signIn(page, member);
  await expect(text(page, "Open house")).toBeVisible();
  await readyForNoSignal(page);
  for (const tab of ["Feed", "Favourites", "Inbox", "Forms"]) await openTab(page, tab);
  await button(page, /^Jacket order/).click();
  await expect(field(page, "Your name")).toHaveValue("");
  expect(await page.content()).not.toMatch(traces);
  expect(await storedIn(page)).not.toMatch(traces);
  expect(community.calls.filter((call) => /\/(messages|draft)$/.test(call))).toEqual([]);
});

test("two tabs share one outbox, and the server ends with the last thing meant", async ({
  page,
  context,
  community,
}) => {
  const { open, staff } = await staffOffice(community);
  await openApp(page, community, { as: staff });
  await readyForNoSignal(page);
  await setSignal(page, community, false);
  await button(page, "Like: Open house").click();
  const second = await context.newPage();
  await openApp(second, community);
  await button(second, /^Liked.*Open house/).click();
  await button(page, /^Like: Open house/).click();
  await expect(button(second, /^Liked.*Open house/)).toBeVisible();

  await setSignal(page, community, true);
  for (const tab of [page, second]) {
    await expect(banner(tab)).toHaveCount(0);
    await expect.poll(() => storedIn(tab)).not.toContain(":outbox:");
    await expect(button(tab, /^Liked.*Open house/)).toBeVisible();
  }
  expect(await likesOf(staff)).toEqual([open.id]);
});

test("signing out in one tab clears the other, with no signal", async ({
  page,
  context,
  community,
}) => {
  const { staff } = await staffOffice(community);
  await openApp(page, community, { as: staff });
  await readyForNoSignal(page);
  const second = await context.newPage();
  await openApp(second, community);
  await expect(text(second, "Payroll")).toBeVisible();
  await setSignal(page, community, false);
  await signOut(page);
  await expect(button(second, "Continue as guest")).toBeVisible();
  expect(await second.content()).not.toContain("Payroll");
  await expect.poll(() => storedIn(second)).not.toContain(staff.user.id);
});

test("a guest's tab leaves a signed-in tab's posts alone, until that tab is closed", async ({
  page,
  context,
  community,
}) => {
  const { staff } = await staffOffice(community);
  await openApp(page, community);
  await signIn(page, staff);
  await readyForNoSignal(page);
  await setSignal(page, community, false);
  const guest = await context.newPage();
  await openApp(guest, community);
  await expect(button(guest, "Continue as guest")).toBeVisible();
  await page.reload();
  await expect(text(page, "Payroll")).toBeVisible();

  await page.close();
  await expect(async () => {
    await guest.reload();
    await expect(button(guest, "Continue as guest")).toBeVisible();
    expect(await storedIn(guest)).not.toContain("Payroll");
  }).toPass();
});
