import { jpeg } from "../../server/test/media/files";
import {
  button,
  checkScreen,
  choice,
  enlargeText,
  expect,
  field,
  openApp,
  openTab,
  text,
} from "../support";
import { banner, likesOf, readyForNoSignal, setSignal, test } from "./support";

test.use({ timezoneId: "America/Halifax" });

const card = (page, title) => page.getByRole("link", { name: title }).filter({ visible: true });

test("a member far from home reads, searches and likes with the network cut, through a reload", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  const member = await community.join();
  const { key } = await admin.upload(await jpeg(), "hall.jpg");
  const feast = await admin.publish({
    title: "Stó:lō feast",
    body: "Bring **a dish**.",
    category: "event",
    eventStart: "2031-07-02T01:00:00Z",
    imageKeys: [key],
    imageAlts: { [key]: "The hall" },
    notify: true,
  });
  const alert = { severity: "advisory", instructions: "Boil it for a minute." };
  await admin.publish({ title: "Boil water", kind: "alert", alert });
  await openApp(page, community, { as: member });
  await expect(page.locator("img[src^='blob:']")).toBeVisible();
  await readyForNoSignal(page);

  await setSignal(page, community, false);
  await expect(banner(page)).toHaveText(/Offline · last checked/);
  await button(page, "Like: Stó:lō feast").click();
  await page.reload();
  await expect(text(page, "Waiting to send")).toBeVisible();
  await expect(text(page, /Boil water/)).toBeVisible();
  await expect(page.locator("img[src^='blob:']")).toBeVisible();
  await checkScreen(page, "offline-feed");
  await button(page, "Search").click();
  await field(page, "Search posts").fill("stolo");
  await expect(text(page, /^Searching only the posts saved/)).toBeVisible();
  await card(page, /^Stó:lō feast/).click();
  await expect(text(page, "Bring a dish.")).toBeVisible();
  await expect(text(page, /10:00.*your time/)).toBeVisible();
  await checkScreen(page, "offline-post");
  await page.goBack();
  await openTab(page, "Favourites");
  await expect(card(page, /^Stó:lō feast/)).toBeVisible();
  await openTab(page, "Inbox");
  await expect(button(page, /^Stó:lō feast/)).toBeVisible();
  await checkScreen(page, "offline-inbox");

  await setSignal(page, community, true);
  await expect(banner(page)).toHaveCount(0);
  await expect.poll(() => likesOf(member)).toEqual([feast.id]);
});

for (const [kind, name] of [
  ["timeout", "a server that stalls"],
  ["portal", "a Wi-Fi sign-in page"],
]) {
  test(`${name} is Offline over the kept feed, and the banner clears by itself`, async ({
    page,
    community,
  }) => {
    const admin = await community.join({ role: "admin" });
    await admin.publish({ title: "Open house" });
    await openApp(page, community, { as: await community.join() });
    await readyForNoSignal(page);
    community.fail({ kind });
    await page.reload();
    await expect(card(page, /^Open house/)).toBeVisible();
    await expect(banner(page)).toHaveText(/last checked/, { timeout: 40_000 });

    community.fail();
    await admin.publish({ title: "Road closed" });
    await expect(card(page, /^Road closed/)).toBeVisible({ timeout: 40_000 });
    await expect(banner(page)).toHaveCount(0);
  });
}

test("a message whose replies are dropped survives a reload, and is stored once", async ({
  page,
  community,
}) => {
  const member = await community.join();
  const { id } = await member.post("/tickets", { subject: "No sound", text: "Since May" });
  const texts = async () => (await member.get(`/tickets/${id}`)).messages.map((each) => each.text);
  await openApp(page, community, { as: member, path: `support/${id}` });
  community.fail({ kind: "lostReply", method: "POST", path: "/tickets" });
  await field(page, "Message").fill("Still silent");
  await button(page, "Send").click();
  await expect.poll(texts).toHaveLength(2);
  await page.reload();
  await expect(text(page, "Waiting to send")).toBeVisible();
  community.fail();
  await expect(text(page, "Waiting to send")).toHaveCount(0);
  await expect(text(page, "Still silent")).toHaveCount(1);
  expect(await texts()).toEqual(["Since May", "Still silent"]);
});

test("an administrator on one bar loses no words, and publishes once", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  await admin.publish({ title: "Office hours", body: "Nine to five." });
  await enlargeText(page);
  await openApp(page, community, { as: admin, path: "console/posts" });
  await readyForNoSignal(page);
  await setSignal(page, community, false);
  await button(page, /^Office hours/).click();
  await field(page, "Text").fill("Nine to four.");
  await button(page, "Back").click();
  await button(page, "New post").click();
  await field(page, "Title").fill("Fish camp");
  await choice(page, "radio", "Chosen groups").click();
  await choice(page, "checkbox", "Staff").click();
  await button(page, "Publish").click();
  await expect(text(page, "Publishing needs a signal")).toBeVisible();
  await checkScreen(page, "offline-publish");

  await openApp(page, community, { path: "console/posts" });
  await expect(button(page, /^Fish camp, Not sent yet/)).toBeVisible();
  await checkScreen(page, "offline-post-list");
  await button(page, /^Office hours, Changes not sent yet/).click();
  await expect(field(page, "Text")).toHaveValue("Nine to four.");
  await button(page, "Back").click();
  await button(page, /^Fish camp/).click();

  await setSignal(page, community, true);
  await expect(banner(page)).toHaveCount(0);
  const dropReply = async (route) => (await route.fetch(), route.abort());
  await page.route("**/admin/posts", dropReply);
  await button(page, "Publish").click();
  await button(page, "Publish now").click();
  await expect(text(page, /^Your last save was not confirmed/)).toBeVisible();
  expect((await admin.get("/admin/posts")).items).toHaveLength(2);
  await page.unroute("**/admin/posts");
  await page.reload();
  await expect(field(page, "Title")).toHaveValue("Fish camp");
  await button(page, "Publish").click();
  await button(page, "Publish now").click();
  await expect(text(page, "Office hours").first()).toBeVisible();
  const titles = (await admin.get("/admin/posts")).items.map(({ title }) => title);
  expect(titles).toEqual(["Fish camp", "Office hours"]);
});
