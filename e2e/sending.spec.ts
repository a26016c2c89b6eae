import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { SMTPServer } from "smtp-server";
import { plainPicture } from "../server/test/media/files";
import {
  button,
  checkScreen,
  choice,
  chooseFile,
  enlargeText,
  expect,
  field,
  openApp,
  serveApp,
  test,
  text,
} from "./support";

const UNKNOWN_ADDRESS = "moved-away@example.org";

const testWithMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async community({}, use) {
    const refusal = Object.assign(new Error("No such person"), { responseCode: 550 });
    const mail = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 50,
      onRcptTo: ({ address }, _session, done) =>
        done(address === UNKNOWN_ADDRESS ? refusal : undefined),
      onData: (data, _session, done) => data.resume().on("end", done),
    });
    await new Promise((resolve) => mail.listen(0, "127.0.0.1", resolve));
    const SMTP_URL = `smtp://127.0.0.1:${mail.server.address().port}`;
    const env = { SMTP_URL, MAIL_FROM: "office@example.org" };
    const community = await serveApp({ env });
    await use(community);
    await community.close();
    await new Promise((resolve) => mail.close(resolve));
  },
});

const takeover = (page) => page.getByRole("dialog", { name: "Emergency alert" });

async function reviewAndSend(page, send, name) {
  await button(page, "Review and send").click();
  await expect(button(page, send)).toBeEnabled();
  await checkScreen(page, name);
  await button(page, send).click();
}

/** The next write to `url` reaches the server, and its reply never comes back. */
const loseReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

testWithMail(
  "an evacuation runs from alert to all-clear, though replies are lost",
  async ({ page, browser, community }) => {
    const admin = await community.join({ role: "admin" });
    await community.join({ email: UNKNOWN_ADDRESS });
    const advice = { severity: "advisory", instructions: "Boil tap water." };
    await admin.publish({ kind: "alert", title: "Boil water advisory", alert: advice });
    const [member, newcomer] = [await browser.newPage(), await browser.newPage()];
    await openApp(member, community, { as: await community.join(), path: "inbox" });
    await openApp(newcomer, community);
    await expect(button(member, /^Boil water advisory/)).toBeVisible();
    await expect(button(newcomer, "Advisory: Boil water advisory")).toBeVisible();

    await openApp(page, community, { as: admin, path: "console" });
    await button(page, "Send an alert").click();
    await button(page, /^Evacuation alert/).click();
    await field(page, "Title").fill("Evacuation alert: North Road");
    await field(page, "Area (optional)").fill("North Road and the lake cabins");
    await checkScreen(page, "night-editor");
    await loseReply(page, "**/admin/posts");
    await reviewAndSend(page, "Send alert now", "night-confirm");
    await expect(text(page, "E-mailed to 2 accounts")).toBeVisible();
    await expect(text(page, "E-mail failed for 1 account")).toBeVisible();
    await checkScreen(page, "night-control");
    await expect(button(newcomer, /^Warning: Evacuation alert/)).toBeVisible();
    await checkScreen(newcomer, "night-sign-in");

    await button(page, "Raise to an evacuation order").click();
    await checkScreen(page, "night-raise");
    await loseReply(page, "**/alert-updates");
    await reviewAndSend(page, "Send update now", "night-raise-confirm");
    await expect(text(page, "Update sent")).toBeVisible();
    for (const watcher of [member, newcomer]) {
      await expect(takeover(watcher)).toContainText("Leave the area now.");
      await checkScreen(watcher, "night-takeover");
    }
    await button(member, "I have read this").click();
    await checkScreen(member, "night-inbox");

    await button(page, "Give the all-clear").click();
    await expect(button(page, "Send all-clear now")).toBeEnabled();
    await checkScreen(page, "night-all-clear");
    await button(page, "Send all-clear now").click();
    await expect(text(page, /^Ended today/)).toBeVisible();
    await expect(button(newcomer, "All clear: Evacuation order: North Road")).toBeVisible();
    await expect(takeover(newcomer)).toHaveCount(0);
    const [, { alert }, ...more] = (await admin.get("/admin/alerts")).items;
    expect(more).toEqual([]);
    expect(alert.updates).toMatchObject([{ severity: "emergency" }, { ending: "allClear" }]);
    await Promise.all([member.close(), newcomer.close()]);
  },
);

test("a double tap on Review sends nothing", async ({ page, community }) => {
  const admin = await community.join({ role: "admin" });
  await openApp(page, community, { as: admin, path: "console/alerts/new" });
  await button(page, /^Evacuation order/).click();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, "Review and send").click();
  await expect(button(page, "Send alert now")).toBeDisabled();
  await page.clock.resume();
  await expect(button(page, "Send alert now")).toBeEnabled();
  expect((await admin.get("/admin/alerts")).items).toEqual([]);
});

test("at 200% text, an alert takes an expiry, a map and an audience, and is withdrawn", async ({
  page,
  browser,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  const outsider = await browser.newPage();
  await openApp(outsider, community, { as: await community.join() });
  await enlargeText(page);
  await openApp(page, community, { as: admin, path: "console/alerts" });
  await button(page, "Send an alert").click();
  await button(page, /^Road closure/).click();
  await field(page, "Closed road").fill("Lake Road at the bridge");
  await checkScreen(page, "large-editor");
  await choice(page, "radio", "Chosen groups").click();
  await choice(page, "checkbox", "Staff").click();
  await field(page, "Ends by itself (optional): date").fill("2021-07-10");
  await field(page, "Ends by itself (optional): time").fill("18:00");
  const buffer = await plainPicture(900, 600).jpeg().toBuffer();
  await chooseFile(page, button(page, "Add photos"), {
    name: "map.jpg",
    mimeType: "image/jpeg",
    buffer,
  });
  await page.getByLabel(/^Describe/).fill("The way around");
  await reviewAndSend(page, "Send alert now", "large-confirm");
  await expect(text(page, /^Choose a time that is still to come/)).toBeInViewport();
  await checkScreen(page, "large-refused");
  await field(page, "Ends by itself (optional): date").fill("2031-07-10");
  await reviewAndSend(page, "Send alert now", "large-confirm");
  await expect(text(page, "Addressed to 1 account")).toBeVisible();
  await checkScreen(page, "large-control");
  expect((await admin.get("/admin/alerts")).items).toMatchObject([
    {
      audienceGroupIds: [BUILT_IN_GROUPS.staff],
      images: [{ alt: "The way around" }],
      alert: { expiresAt: "2031-07-11T01:00:00.000Z" },
    },
  ]);

  await button(page, "Send an update").click();
  await field(page, "What has changed").fill("The repair will take longer.");
  await button(page, /^Clear Ends by itself/).click();
  await checkScreen(page, "large-update");
  await reviewAndSend(page, "Send update now", "large-update-confirm");
  await expect(text(page, /Latest update: The repair/)).toBeVisible();
  expect((await admin.get("/admin/alerts")).items[0].alert.expiresAt).toBeNull();

  await button(page, "Withdraw: sent in error").click();
  await checkScreen(page, "large-withdraw");
  await button(page, "Withdraw it now").click();
  await expect(text(page, /^Ended today/)).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Road closure, Withdrawn, Staff/)).toBeVisible();
  await checkScreen(page, "large-list");

  const advice = { severity: "advisory", instructions: "Boil tap water." };
  await admin.publish({ kind: "alert", title: "Boil water", alert: advice });
  await expect(button(outsider, "Advisory: Boil water")).toBeVisible();
  await expect(outsider.getByText("Road closure")).toHaveCount(0);
  await outsider.close();
});

test("a notice's confirmation names its one reader", async ({ page, community }) => {
  const admin = await community.join({ role: "admin" });
  const wren = await community.join({ name: "Wren Sampleton", email: "wren@example.org" });
  await openApp(page, community, { as: admin, path: "console/notice" });
  await field(page, "Title").fill("Your card is ready");
  await field(page, "Message").fill("Pick it up at the front desk.");
  await choice(page, "radio", "One person").click();
  await button(page, /^Choose a person/).click();
  await button(page, /^Wren Sampleton/).click();
  await checkScreen(page, "notice");
  await button(page, "Review and send").click();
  await expect(text(page, "Goes only to Wren Sampleton (wren@example.org).")).toBeVisible();
  await checkScreen(page, "notice-confirm");
  await button(page, "Send notice now").click();
  await expect(text(page, "Notice sent")).toBeVisible();
  expect((await wren.get("/notifications")).items).toHaveLength(1);
});
