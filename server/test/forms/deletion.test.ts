import { expect, test } from "vitest";
import { PASSWORD } from "../support";
import { statusesFor, testOffice, uploadPdf, uploadPng } from "./office";

const once = () => ({ "idempotency-key": crypto.randomUUID() });

async function everythingStored({ db }) {
  const tables = await db.introspection.getTables();
  const rows = tables.map(({ name }) => db.selectFrom(name).selectAll().execute());
  return JSON.stringify(await Promise.all(rows));
}

test("deleting an account keeps its answers and attachments, and nothing that names it", async () => {
  const { admin, member, store, addForm } = await testOffice();
  const form = await addForm({ requiresSignature: true });
  const proof = await uploadPdf(member);
  const signatures = [await uploadPng(member), await uploadPng(member)];
  let submission;
  for (const signatureKey of signatures) {
    const body = { answers: { name: "A jacket", proof }, signatureKey };
    submission = await member.post(`/forms/${form.id}/submit`, body, once());
  }
  await admin.post(`/admin/submissions/${submission.id}/review`, {}, once());
  await member.put(`/forms/${form.id}/draft`, { answers: { name: "unsent" }, baseRevision: 0 });
  const screenshot = await uploadPng(member);
  const message = { subject: "my trouble", text: "Help", attachmentKey: screenshot };
  const ticket = await member.post("/tickets", message, once());
  await admin.post(`/tickets/${ticket.id}/messages`, { text: "Try again" }, once());
  const request = { title: "my lease", documentKey: await uploadPdf(admin) };
  await admin.post("/admin/requests", { ...request, recipientUserId: member.user.id }, once());

  await member.delete("/me", { password: PASSWORD });

  const unsigned = { signatureKey: null, answers: { name: "A jacket", proof } };
  expect((await admin.get(`/admin/forms/${form.id}/submissions`)).items).toMatchObject([
    { ...unsigned, userId: null, userName: null, userEmail: null, history: [unsigned] },
  ]);
  expect(await statusesFor(`/media/${proof}`, [admin])).toEqual([200]);
  for (const key of [...signatures, screenshot]) {
    expect(await statusesFor(`/media/${key}`, [admin])).toEqual([404]);
  }
  const stored = await everythingStored(store);
  const { id, name, email } = member.user;
  for (const trace of [id, name, email, "unsent", "my trouble", "my lease"]) {
    expect(stored).not.toContain(trace);
  }
});

test("an answered request keeps the name as answered", async () => {
  const { admin, member, store, addRequest } = await testOffice();
  const { id, documentKey } = await addRequest();
  await member.post(`/requests/${id}/answer`, { status: "authorized" });
  await member.patch("/me", { name: "Someone Else" });
  await member.delete("/me", { password: PASSWORD });

  expect((await admin.get("/admin/requests")).items).toMatchObject([
    { status: "authorized", recipientUserId: null, recipientName: "Wren Sampleton" },
  ]);
  expect(await statusesFor(`/media/${documentKey}`, [admin])).toEqual([200]);
  expect(await everythingStored(store)).not.toContain(member.user.id);
});

test("a deleted administrator's requests and replies stay, without their name", async () => {
  const { admin, member, join, addRequest } = await testOffice();
  await join({ role: "admin" });
  const request = await addRequest();
  const ticket = await member.post("/tickets", { subject: "Help", text: "Please" });
  await admin.post(`/tickets/${ticket.id}/messages`, { text: "Done" });
  await admin.delete("/me", { password: PASSWORD });

  const answered = await member.post(`/requests/${request.id}/answer`, { status: "authorized" });
  expect(answered).toMatchObject({ senderId: null, senderName: null });
  expect((await member.get(`/tickets/${ticket.id}`)).messages[1]).toMatchObject({
    authorName: null,
    fromStaff: true,
    text: "Done",
  });
});
