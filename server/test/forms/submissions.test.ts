import { expect, test } from "vitest";
import { FIELD_TYPES, MAX_SUBMISSION_VERSIONS } from "@tribal-news/contract";
import { readAll, setClock } from "../support";
import { NAME, statusesFor, testOffice, uploadPdf, uploadPng } from "./office";

const answers = { name: "Wren" };

test("all eight field types are checked, and stored in one clean shape", async () => {
  const { member, addForm } = await testOffice();
  const { id } = await addForm({
    fields: FIELD_TYPES.map((type) => ({
      key: type,
      label: type,
      type,
      required: true,
      options: ["A", "B"],
    })),
  });
  const wrong = await member.send("POST", `/forms/${id}/submit`, {
    answers: { text: " ", number: "1,2,3", date: "2027-02-30", choice: "C", checkbox: false },
  });
  expect([wrong.status, Object.keys(wrong.body.fields)]).toEqual([422, FIELD_TYPES]);
  const misshapen = { answers: { multichoice: [1] } };
  const { body } = await member.send("POST", `/forms/${id}/submit`, misshapen);
  expect(Object.keys(body.fields)).toEqual(["multichoice"]);

  const clean = {
    text: "Stó:lō",
    longtext: "One\nTwo ",
    number: 1250.5,
    date: "2027-07-31",
    choice: "A",
    multichoice: ["B", "A"],
    checkbox: true,
    file: await uploadPdf(member),
  };
  const typed = { ...clean, number: "$1,250.50", unasked: "dropped" };
  const submission = await member.post(`/forms/${id}/submit`, { answers: typed });
  expect(submission.answers).toEqual(clean);
  expect(submission).toMatchObject({ status: "submitted", version: 1, userId: member.user.id });
});

test("keys that objects already have are ordinary fields", async () => {
  const { member, addForm } = await testOffice();
  const keys = ["constructor", "toString", "a.b"];
  const path = `/forms/${(await addForm({ fields: keys.map((key) => ({ ...NAME, key })) })).id}/submit`;
  expect(Object.keys((await member.send("POST", path, { answers: {} })).body.fields)).toEqual(keys);
  const given = Object.fromEntries(keys.map((key) => [key, "yes"]));
  expect(Object.entries((await member.post(path, { answers: given })).answers)).toEqual(
    Object.entries(given),
  );
});

test("acceptance check 7: each version needs a new PNG signature of the submitter's own", async () => {
  const { admin, member, addForm } = await testOffice();
  const path = `/forms/${(await addForm({ requiresSignature: true })).id}/submit`;
  const signatureKey = await uploadPng(member);
  await member.post(path, { answers, signatureKey });

  for (const key of [undefined, signatureKey, await uploadPng(admin), await uploadPdf(member)]) {
    const { status, body } = await member.send("POST", path, { answers, signatureKey: key });
    expect([status, Object.keys(body.fields)]).toEqual([422, ["signatureKey"]]);
  }
  const second = await member.post(path, { answers, signatureKey: await uploadPng(member) });
  expect(second).toMatchObject({ version: 2, history: [{ signatureKey }] });
});

test("acceptance check 8: resubmitting makes version 2 and keeps the old questions", async () => {
  const { admin, member, addForm } = await testOffice();
  const { id } = await addForm({ fields: [NAME] });
  const first = await member.post(`/forms/${id}/submit`, { answers });
  await admin.patch(`/admin/forms/${id}`, { fields: [{ ...NAME, label: "Child's name" }] });
  await member.post(`/forms/${id}/submit`, { answers: { name: "Robin" } });

  const { items } = await admin.get(`/admin/forms/${id}/submissions`);
  expect(items).toMatchObject([
    {
      id: first.id,
      status: "resubmitted",
      version: 2,
      answers: { name: "Robin" },
      fields: [{ label: "Child's name" }],
      history: [{ version: 1, answers, fields: [{ label: "Name" }] }],
    },
  ]);
  expect((await member.get("/forms")).items[0].submission).toEqual(items[0]);
});

test("a review covers the version that was read, and a resubmission needs another", async () => {
  const { admin, member, addForm } = await testOffice();
  const form = await addForm();
  const submit = () => member.post(`/forms/${form.id}/submit`, { answers });
  const waiting = async () => (await admin.get(`/admin/forms/${form.id}`)).unreviewed;
  const review = `/admin/submissions/${(await submit()).id}/review`;
  await submit();

  expect((await admin.send("POST", review, { version: 1 })).status).toBe(409);
  expect(await waiting()).toBe(1);
  await admin.post(review);
  expect((await admin.post(review)).status).toBe("reviewed");
  expect(await waiting()).toBe(0);
  expect((await submit()).status).toBe("resubmitted");
  expect(await waiting()).toBe(1);
});

test("a submit whose reply was lost stays version 1 when repeated", async () => {
  const { member, addForm } = await testOffice();
  const { id } = await addForm();
  const submit = () => member.post(`/forms/${id}/submit`, { answers }, { "idempotency-key": "k" });
  const [first, again] = await Promise.all([submit(), submit()]);
  expect([again, again.version]).toEqual([first, 1]);
});

test("past the limit of versions, a submit is refused and the last one stays", async () => {
  const { member, addForm } = await testOffice();
  const path = `/forms/${(await addForm()).id}`;
  for (let n = 0; n < MAX_SUBMISSION_VERSIONS; n++)
    await member.post(`${path}/submit`, { answers });
  expect((await member.send("POST", `${path}/submit`, { answers })).status).toBe(409);
  expect((await member.get(path)).submission.version).toBe(MAX_SUBMISSION_VERSIONS);
});

test("only its owner and administrators read a submission and its files", async () => {
  const { admin, member, guest, join, addForm } = await testOffice();
  const others = [await join(), await join({ role: "staff" }), await join({ role: "support" })];
  const form = await addForm({ requiresSignature: true });
  const [proof, signatureKey] = [await uploadPdf(member), await uploadPng(member)];
  const path = `/forms/${form.id}/submit`;
  await member.post(path, { answers: { ...answers, proof }, signatureKey });
  const { id } = await member.post(path, { answers, signatureKey: await uploadPng(member) });

  for (const key of [proof, signatureKey]) {
    expect(await statusesFor(`/media/${key}`, [member, admin, guest, ...others])).toEqual([
      200, 200, 404, 404, 404, 404,
    ]);
  }
  expect(await statusesFor(`/admin/submissions/${id}`, [admin, ...others])).toEqual([
    200, 403, 403, 403,
  ]);
  for (const other of others) expect((await other.get("/forms")).items[0].submission).toBeNull();
});

test("submissions of one instant each come once, page by page", async () => {
  setClock("2027-03-01T12:00:00Z");
  const { admin, join, addForm } = await testOffice();
  const form = await addForm();
  const ids = [];
  for (let n = 0; n < 23; n++) {
    ids.push((await (await join()).post(`/forms/${form.id}/submit`, { answers })).id);
  }
  const listed = await readAll(admin, `/admin/forms/${form.id}/submissions`);
  expect(listed.map(({ id }) => id)).toEqual(ids.sort().reverse());
});
