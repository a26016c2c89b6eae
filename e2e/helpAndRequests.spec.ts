import { pdf } from "../server/test/media/files";
import { button, chooseFile, expect, field, openApp, test, text } from "./support";

test("acceptance check 9: a document is sent, and rejecting it needs a reason", async ({
  page,
  community,
}) => {
  const admin = await community.join({ role: "admin", name: "Ash Exampleton" });
  const member = await community.join({ name: "Wren Sampleton" });
  await openApp(page, community, { as: admin, path: "console/requests" });
  await button(page, "New request").click();
  await field(page, "Title").fill("Housing agreement");
  await chooseFile(page, button(page, /^Choose a file/), {
    name: "Lease.pdf",
    mimeType: "application/pdf",
    buffer: pdf(),
  });
  await expect(button(page, /^Remove/)).toBeVisible();
  await button(page, /^Choose a person/).click();
  await button(page, /^Wren Sampleton/).click();
  await button(page, "Send request").click();
  await expect(button(page, /^Housing agreement, Pending/)).toBeVisible();

  await openApp(page, community, { as: member, path: "forms" });
  await button(page, /^Authorizations, 1 to answer/).click();
  await expect(text(page, "Housing agreement")).toBeVisible();
  await button(page, /^Housing agreement, Pending/).click();
  await expect(text(page, "Lease.pdf")).toBeVisible();
  await button(page, "Reject").click();
  await button(page, "Send rejection").click();
  await expect(text(page, "Give a reason of at least 5 characters.")).toBeVisible();
  await field(page, "Reason").fill("Wrong lot number");
  await button(page, "Send rejection").click();
  await expect(text(page, /An answer is final/)).toBeVisible();
  await expect(text(page, "Rejected")).toBeVisible();
  expect((await admin.get("/admin/requests")).items).toMatchObject([{ status: "rejected" }]);
});

test("acceptance check 12: a new ticket is open, and answered after the agent's reply", async ({
  page,
  community,
}) => {
  const member = await community.join({ name: "Wren Sampleton" });
  const agent = await community.join({ role: "support", name: "Kit Placeholder" });
  await openApp(page, community, { as: member, path: "support" });
  await expect(text(page, "No tickets yet")).toBeVisible();
  await button(page, "New ticket").click();
  await field(page, "Subject").fill("No sound");
  await field(page, "Message").fill("Notices have been silent since Monday.");
  await button(page, "Send ticket").click();
  await expect(button(page, /^No sound, Open/)).toBeVisible();

  await openApp(page, community, { as: agent, path: "me" });
  await button(page, /^Tickets/).click();
  await expect(text(page, "No sound")).toBeVisible();
  await button(page, /^No sound, Open/).click();
  await field(page, "Message").fill("Is the phone set to silent?");
  await button(page, "Send").click();
  await expect(text(page, "Answered")).toBeVisible();

  await openApp(page, community, { as: member, path: "support" });
  await button(page, /^No sound, Answered/).click();
  await expect(text(page, "Is the phone set to silent?")).toBeVisible();
  await button(page, "Close ticket").click();
  await expect(text(page, /This ticket is closed/)).toBeVisible();
  await field(page, "Message").fill("It has happened again.");
  await button(page, "Send").click();
  await expect(text(page, /^Open$/)).toBeVisible();
});
