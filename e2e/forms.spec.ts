import sharp from "sharp";
import {
  button,
  checkScreen,
  enlargeText,
  expect,
  field,
  openApp,
  openTab,
  test,
  text,
} from "./support";

const FIELDS = [
  { key: "name", label: "Your name", type: "text", required: true, maxLength: 60 },
  { key: "cost", label: "Cost", type: "number" },
  { key: "day", label: "First day", type: "date" },
  { key: "size", label: "Size", type: "choice", options: ["M", "XL"] },
  { key: "uses", label: "Uses", type: "multichoice", options: ["Work", "School"] },
  { key: "notes", label: "Notes", type: "longtext" },
  { key: "proof", label: "Receipt", type: "file" },
  { key: "agree", label: "I agree", type: "checkbox" },
];

async function officeIn(community, changes) {
  const admin = await community.join({ role: "admin" });
  const member = await community.join({ name: "Wren Sampleton" });
  const { id } = await admin.addForm({ title: "Winter jacket order", fields: FIELDS, ...changes });
  return { admin, member, id, path: `forms/${id}`, onServer: () => member.get(`/forms/${id}`) };
}

async function expectInk(member, { signatureKey }) {
  const { bytes, headers } = await member.send("GET", `/media/${signatureKey}`);
  const [red] = (await sharp(bytes).stats()).channels;
  expect(headers["content-type"]).toBe("image/png");
  expect(red.min).toBeLessThan(80);
  expect(red.mean).toBeGreaterThan(200);
}

test("acceptance check 6: a draft is kept when the app is closed", async ({ page, community }) => {
  const { member } = await officeIn(community);
  await openApp(page, community, { as: member, path: "forms" });
  await button(page, /^Winter jacket order/).click();
  await field(page, "Your name").fill("Wren");
  await field(page, "First day").fill("2027-07-31");
  await checkScreen(page, "form-fill");

  await openApp(page, community, { path: "forms" });
  await openTab(page, "Drafts");
  await button(page, /^Winter jacket order, Draft/).click();
  await expect(field(page, "Your name")).toHaveValue("Wren");
  await expect(field(page, "First day")).toHaveValue("2027-07-31");
});

test("acceptance check 7: nothing is submitted until Accept, even with 200% text", async ({
  page,
  community,
}) => {
  const { member, path, onServer } = await officeIn(community, { requiresSignature: true });
  await enlargeText(page);
  await openApp(page, community, { as: member, path });
  await button(page, "Submit").click();
  await expect(text(page, "This is required.")).toBeInViewport();
  await field(page, "Your name").fill("Wren");
  await button(page, "Submit").click();
  await button(page, "Accept").click();
  await expect(text(page, "Draw your signature first")).toBeVisible();
  expect((await onServer()).submission).toBeNull();

  const pad = field(page, "Signature pad");
  await pad.hover({ position: { x: 30, y: 120 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 90, y + 40, { steps: 8 });
  await page.mouse.move(x + 200, y + 130, { steps: 8 });
  await page.mouse.up();
  await button(page, "Accept").click();
  await expect(text(page, "The band office has your form")).toBeVisible();
  await expectInk(member, (await onServer()).submission);
});

test("the office reviews a submission and edits its form", async ({ page, community }) => {
  const { admin, member, path, onServer } = await officeIn(community);
  for (const name of ["Wren", "Robin"]) {
    await member.post(`/${path}/submit`, { answers: { name, day: "2027-07-31", agree: true } });
  }
  await openApp(page, community, { as: admin, path: "console/forms" });
  await button(page, /^Winter jacket order/).click();
  await button(page, /^Wren Sampleton/).click();
  await button(page, "Mark as reviewed").click();
  await expect.poll(async () => (await onServer()).submission.status).toBe("reviewed");
  await button(page, "Back").click();
  await button(page, "Edit form").click();
  await button(page, "Edit Size").click();
  await field(page, "Options").fill("S\nM");
  await button(page, "Done").click();
  await button(page, "Save form").click();
  await expect.poll(async () => (await onServer()).fields[3].options).toEqual(["S", "M"]);
});

test("acceptance check 8: an edit, signed by typing, becomes version 2", async ({
  page,
  community,
}) => {
  const { admin, member, path, onServer } = await officeIn(community);
  await member.post(`/${path}/submit`, { answers: { name: "Wren" } });
  await admin.patch(`/admin/${path}`, { requiresSignature: true });
  await openApp(page, community, { as: member, path: "forms" });
  await openTab(page, "Submitted");
  await button(page, /^Winter jacket order, Submitted/).click();
  await field(page, "Your name").fill("Robin");
  await button(page, "Resubmit").click();
  await button(page, "Type my name instead").click();
  await field(page, "Your full name").fill("Wren Stó:lō ᐊᐱᐦ");
  await button(page, "Accept").click();
  await button(page, "Done").click();
  await expect(button(page, /^Winter jacket order, Resubmitted, Version 2/)).toBeVisible();
  await expectInk(member, (await onServer()).submission);
});

test("a draft changed offline and on a tablet waits for a choice", async ({ page, community }) => {
  const { member, path, onServer } = await officeIn(community);
  await openApp(page, community, { as: member, path });
  await field(page, "Your name").waitFor();
  await page.context().setOffline(true);
  await field(page, "Your name").fill("From the phone");
  await member.put(`/${path}/draft`, { answers: { name: "From the tablet" }, baseRevision: 0 });
  await page.context().setOffline(false);
  await expect(text(page, "From the tablet")).toBeVisible();
  await checkScreen(page, "draft-choice");
  await button(page, "Keep this device's answers").click();
  await expect.poll(async () => (await onServer()).draft.answers.name).toBe("From the phone");
});
