import { pdf, plainPicture } from "../server/test/media/files";
import {
  button,
  checkScreen,
  choice,
  chooseFile,
  enlargeText,
  expect,
  field,
  openApp,
  test,
  text,
} from "./support";

test("an administrator publishes a Staff post, which staff see and a guest does not", async ({
  page,
  browser,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  const staff = await community.join({ role: "staff" });
  const notice = { category: "news", body: "", audienceGroupIds: [], status: "published" };
  await admin.post("/admin/posts", { ...notice, title: "Office hours" });
  await community.app.store.db.updateTable("community").set({ timeZone: null }).execute();
  await openApp(page, community, { as: admin, path: "console/posts" });
  await button(page, "New post").click();

  await button(page, /^Time zone/).click();
  await page.getByRole("dialog").getByRole("textbox").fill("Regina");
  await choice(page, "radio", /^Regina/).click();
  await button(page, "Use this time zone").click();

  await field(page, "Title").fill("Staff retreat");
  await field(page, "Text").fill("Bring **boots**.");
  await choice(page, "radio", "Event").click();
  await field(page, "Starts: date").fill("2031-07-01");
  await field(page, "Starts: time").fill("09:00");
  await field(page, "Ends: time").fill("16:30");
  await checkScreen(page, "post-editor");
  await choice(page, "radio", "Chosen groups").click();
  await choice(page, "checkbox", "Staff").click();
  await button(page, "Preview").click();
  await expect(page.getByRole("dialog").getByText("Bring boots.")).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Publish").click();
  await expect(text(page, "Only Staff: 2 accounts.")).toBeVisible();
  await button(page, "Publish now").click();
  await expect(button(page, /^Staff retreat, Published/)).toBeVisible();
  expect((await admin.get("/admin/posts")).items[0]).toMatchObject({
    eventStart: "2031-07-01T15:00:00.000Z",
    eventEnd: "2031-07-01T22:30:00.000Z",
  });

  for (const as of [staff, "guest"]) {
    const reader = await browser.newPage();
    await openApp(reader, community, { as });
    await expect(text(reader, "Office hours")).toBeVisible();
    await expect(text(reader, "Staff retreat")).toHaveCount(as === staff ? 1 : 0);
    await reader.close();
  }
});

test("an all-day event is scheduled in the Nation's time, and reopens as it was typed", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin" });
  await admin.put("/admin/community", { name: "Sample Nation", timeZone: "America/Regina" });
  await enlargeText(page);
  await openApp(page, community, { as: admin, path: "console/post" });
  await field(page, "Title").fill("Gathering");
  await choice(page, "radio", "Event").click();
  await choice(page, "checkbox", "All day").click();
  await field(page, "First day").fill("2031-07-01");
  await field(page, "Last day").fill("2031-07-03");
  await choice(page, "radio", "Everyone").click();
  await field(page, "Publish at: date").fill("2031-06-01");
  await button(page, "Publish").click();
  await expect(text(page, "Choose a time too.")).toBeVisible();
  await checkScreen(page, "post-editor");
  await field(page, "Publish at: time").fill("08:00");
  await button(page, "Publish").click();
  await button(page, "Schedule it").click();
  await button(page, /^Gathering, Scheduled/).click();
  await expect(field(page, "Last day")).toHaveValue("2031-07-03");
  expect((await admin.get("/admin/posts")).items).toMatchObject([
    { publishAt: "2031-06-01T14:00:00.000Z", eventEnd: "2031-07-04T06:00:00.000Z" },
  ]);
});

test("a job goes out with its closing day, a described photo and its posting", async ({
  page,
  community,
}) => {
  await openApp(page, community, {
    as: await community.join({ role: "admin" }),
    path: "console/post",
  });
  await field(page, "Title").fill("Nurse");
  await choice(page, "radio", "Job").click();
  await field(page, "Closing day").fill("2031-07-31");
  await chooseFile(page, button(page, /^Add photos/), {
    name: "clinic.jpg",
    mimeType: "image/jpeg",
    buffer: await plainPicture(900, 600).jpeg().toBuffer(),
  });
  await page.getByLabel(/^Describe/).fill("The clinic");
  await chooseFile(page, button(page, /^Choose a file/), {
    name: "Posting.pdf",
    mimeType: "application/pdf",
    buffer: pdf(3000),
  });
  await expect(text(page, "Posting.pdf")).toBeVisible();
  await choice(page, "radio", "Everyone").click();
  await button(page, "Publish").click();
  await button(page, "Publish now").click();
  await expect
    .poll(async () => (await community.guest.get("/feed")).items)
    .toMatchObject([
      {
        jobClosesAt: "2031-07-31",
        images: [{ alt: "The clinic" }],
        document: { name: "Posting.pdf" },
      },
    ]);
});
