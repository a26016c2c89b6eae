import { expect, test } from "vitest";
import { BUILT_IN_GROUPS, MAX_FORM_FIELDS } from "@tribal-news/contract";
import { readAll, setClock } from "../support";
import { NAME, SIZE, statusesFor, testOffice } from "./office";

const { band, staff } = BUILT_IN_GROUPS;

test("a form's audience decides who sees, drafts and submits it", async () => {
  const { admin, member, guest, join, addForm } = await testOffice();
  const inBand = await join({ groupIds: [band] });
  const { id } = await addForm({ audienceGroupIds: [band] });

  expect(await statusesFor(`/forms/${id}`, [inBand, member, admin, guest])).toEqual([
    200, 404, 404, 401,
  ]);
  expect((await member.get("/forms")).items).toEqual([]);
  const body = { answers: { name: "Wren" }, baseRevision: 0 };
  expect((await member.send("PUT", `/forms/${id}/draft`, body)).status).toBe(404);
  expect((await member.send("POST", `/forms/${id}/submit`, body)).status).toBe(404);

  await inBand.put(`/forms/${id}/draft`, body);
  await admin.patch(`/admin/forms/${id}`, { audienceGroupIds: [staff] });
  expect((await inBand.get("/forms")).items).toEqual([]);
});

test("someone who leaves a form's audience still reads their submission, and nothing newer", async () => {
  const { admin, join, addForm } = await testOffice();
  const wren = await join({ groupIds: [band] });
  const { id } = await addForm({ audienceGroupIds: [band], fields: [NAME] });
  const body = { answers: { name: "Wren" }, baseRevision: 0 };
  const submission = await wren.post(`/forms/${id}/submit`, body);
  await admin.patch(`/admin/users/${wren.user.id}`, { groupIds: [] });
  await admin.patch(`/admin/forms/${id}`, { fields: [NAME, SIZE] });

  const kept = { id, open: false, fields: [NAME], draft: null, submission };
  expect((await wren.get("/forms")).items).toMatchObject([kept]);
  expect(await wren.get(`/forms/${id}`)).toMatchObject(kept);
  expect((await wren.send("PUT", `/forms/${id}/draft`, body)).status).toBe(404);
  expect((await wren.send("POST", `/forms/${id}/submit`, body)).status).toBe(404);
});

test("a closed form takes nothing, and stays listed for those who worked on it", async () => {
  const { admin, member, join, addForm } = await testOffice();
  const { id } = await addForm();
  const answers = { name: "Wren" };
  await member.put(`/forms/${id}/draft`, { answers, baseRevision: 0 });
  const closed = await admin.patch(`/admin/forms/${id}`, { open: false });
  expect(closed).toMatchObject({ title: "Jacket order", open: false });

  for (const reply of [
    await member.send("PUT", `/forms/${id}/draft`, { answers: {}, baseRevision: 1 }),
    await member.send("POST", `/forms/${id}/submit`, { answers }),
  ]) {
    expect([reply.status, reply.body.code]).toEqual([409, "form_closed"]);
  }
  expect((await member.get("/forms")).items).toMatchObject([{ open: false, draft: { answers } }]);
  expect((await (await join()).get("/forms")).items).toEqual([]);
});

test("forms made in one instant for overlapping groups each come once, page by page", async () => {
  setClock("2027-03-01T12:00:00Z");
  const { admin, join, addForm } = await testOffice();
  const reader = await join({ groupIds: [band, staff] });
  const ids = [];
  for (let n = 0; n < 45; n++) {
    const { id } = await addForm({ audienceGroupIds: [[], [band], [band, staff]][n % 3] });
    ids.push(id);
    if (n % 4 === 0) await reader.put(`/forms/${id}/draft`, { answers: {}, baseRevision: 0 });
    if (n % 8 === 0) await admin.patch(`/admin/forms/${id}`, { open: false });
  }
  ids.sort().reverse();
  expect((await readAll(reader, "/forms")).map(({ id }) => id)).toEqual(ids);
  expect((await readAll(admin, "/admin/forms")).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ["fields", [NAME, NAME]],
  ["fields", Array.from({ length: MAX_FORM_FIELDS + 1 }, (_, n) => ({ ...NAME, key: `k${n}` }))],
  ["fields.0.key", [{ ...NAME, key: "__proto__" }]],
  ["fields.0.label", [{ ...NAME, label: " " }]],
  ["fields.0.maxLength", [{ ...NAME, maxLength: 0 }]],
  ["fields.0.options", [{ ...SIZE, options: [] }]],
  ["fields.0.options", [{ ...SIZE, options: ["M", " M"] }]],
])("a form that could not be filled in is refused under %s", async (place, fields) => {
  const { admin, addForm } = await testOffice();
  const { id } = await addForm();
  const { status, body } = await admin.send("PATCH", `/admin/forms/${id}`, { fields });
  expect([status, Object.keys(body.fields)]).toEqual([422, [place]]);
  expect((await admin.get(`/admin/forms/${id}`)).fields).toHaveLength(3);
});

test("a form cannot be aimed at a missing group, nor its group deleted", async () => {
  const { admin, addForm } = await testOffice();
  await expect(addForm({ audienceGroupIds: [crypto.randomUUID()] })).rejects.toThrow(/422/);
  const group = await admin.post("/admin/groups", { name: "Elders" });
  await addForm({ audienceGroupIds: [group.id], open: false });
  expect((await admin.send("DELETE", `/admin/groups/${group.id}`)).status).toBe(409);
});

test("only a form's audience hears that it changed, and nobody of one being prepared", async () => {
  const { admin, store, addForm } = await testOffice();
  const heard = [];
  store.changes.on("change", (change) => heard.push(change));
  const { id } = await addForm({ audienceGroupIds: [band], open: false });
  await admin.patch(`/admin/forms/${id}`, { open: true });
  expect(heard).toEqual([{ type: "form", id, audience: [band] }]);
});
