import { expect, test } from "vitest";
import { MAX_FORM_SIZE } from "@tribal-news/contract";
import { NAME, PROOF, SIZE, statusesFor, testOffice, uploadPdf } from "./office";

async function drafting() {
  const office = await testOffice();
  const path = `/forms/${(await office.addForm()).id}`;
  const save = (answers, baseRevision) =>
    office.member.send("PUT", `${path}/draft`, { answers, baseRevision });
  const draft = async () => (await office.member.get(path)).draft;
  return { ...office, path, save, draft };
}

test("a phone that holds an old revision cannot overwrite the tablet's draft unasked", async () => {
  const { save, draft } = await drafting();
  await save({ name: "Phone" }, 0);
  await save({ name: "Tablet" }, 1);

  const stale = await save({ name: "Phone, offline" }, 1);
  expect([stale.status, stale.body.code]).toEqual([409, "draft_stale"]);
  expect(await draft()).toMatchObject({ answers: { name: "Tablet" }, revision: 2 });
  expect((await save({ name: "Phone, offline" }, 2)).body.revision).toBe(3);
});

test("of two devices that save at once, one wins and the other is told", async () => {
  const { save } = await drafting();
  const replies = await Promise.all([save({ name: "A" }, 0), save({ name: "B" }, 0)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("a save whose reply was lost can be repeated", async () => {
  const { save } = await drafting();
  const first = await save({ name: "Wren", size: "M" }, 0);
  const again = await save({ size: "M", name: "Wren" }, 0);
  expect([again.status, again.body]).toEqual([200, first.body]);
});

test("no revision repeats after a submit or a discard", async () => {
  const { member, path, save, draft } = await drafting();
  await save({ name: "One" }, 0);
  await member.post(`${path}/submit`, { answers: { name: "One" } });
  expect(await draft()).toBeNull();
  expect((await save({ name: "Late" }, 1)).status).toBe(409);
  expect((await save({ name: "Two" }, 0)).body.revision).toBe(2);
  expect((await save({ name: "Late" }, 1)).status).toBe(409);

  await member.delete(`${path}/draft`);
  expect(await draft()).toBeNull();
  expect((await save({ name: "Three" }, 0)).body.revision).toBe(3);
});

test("after a form drops XL and gains a field, the rest stays and both are flagged", async () => {
  const { admin, member, path, save, draft } = await drafting();
  await save({ name: "Wren", size: "XL" }, 0);
  await admin.patch(`/admin${path}`, {
    fields: [NAME, { ...SIZE, options: ["M"] }, { ...NAME, key: "town" }],
  });
  const { answers } = await draft();
  const { status, body } = await member.send("POST", `${path}/submit`, { answers });
  expect([status, Object.keys(body.fields)]).toEqual([422, ["size", "town"]]);
  expect((await draft()).answers.name).toBe("Wren");
});

test("a draft keeps wrong and damaged answers, up to the size limit", async () => {
  const { save, draft } = await drafting();
  const answers = { name: `${"x".repeat(99)}\0\ud800`, size: "XXL", proof: "later" };
  await save(answers, 0);
  expect((await save({ name: "x".repeat(MAX_FORM_SIZE) }, 1)).status).toBe(422);
  expect((await draft()).answers).toEqual(answers);
});

test("no one but its owner reads a draft or its file", async () => {
  const { admin, member, guest, join, path, save, draft } = await drafting();
  const stranger = await join();
  const proof = await uploadPdf(member);
  await save({ name: "Private", proof }, 0);

  expect((await draft()).files).toEqual([
    { key: proof, name: "paper.pdf", mime: "application/pdf", size: 2000 },
  ]);
  expect((await stranger.get(path)).draft).toBeNull();
  expect((await admin.get(path)).draft).toBeNull();
  expect((await admin.get(`/admin${path}/submissions`)).items).toEqual([]);
  expect(await statusesFor(`/media/${proof}`, [member, stranger, admin, guest])).toEqual([
    200, 404, 404, 404,
  ]);
});

test("a draft cannot attach or describe someone else's file", async () => {
  const { admin, path, save, draft } = await drafting();
  const theirs = await uploadPdf(admin);
  expect((await save({ proof: theirs }, 0)).body.fields).toHaveProperty("proof");
  await save({ name: theirs }, 0);
  await admin.patch(`/admin${path}`, { fields: [{ ...PROOF, key: "name" }] });
  expect((await draft()).files).toEqual([]);
});
