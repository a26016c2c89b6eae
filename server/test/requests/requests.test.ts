import { expect, test } from "vitest";
import { statusesFor, testOffice, uploadPdf, uploadPng } from "../forms/office";
import { readAll, setClock } from "../support";

test("acceptance check 9: rejecting needs a reason, and the answer is final", async () => {
  const { member, addRequest } = await testOffice();
  const path = `/requests/${(await addRequest()).id}/answer`;
  for (const reason of [undefined, "", "  no    ", "q̓q̓q̓", "\u200b".repeat(6)]) {
    const { status, body } = await member.send("POST", path, { status: "rejected", reason });
    expect([status, Object.keys(body.fields)]).toEqual([422, ["reason"]]);
  }
  const answer = { status: "rejected", reason: "Wrong" };
  expect(await member.post(path, answer)).toMatchObject(answer);
  expect((await member.send("POST", path, { status: "authorized" })).status).toBe(409);
  expect((await member.get("/requests")).items).toMatchObject([answer]);
});

test("a correction needs text, and each side is told once", async () => {
  const { admin, member, addRequest } = await testOffice();
  const { id } = await addRequest();
  const path = `/requests/${id}/answer`;
  const blank = await member.send("POST", path, { status: "corrected", correctionText: " " });
  expect(blank.body.fields).toHaveProperty("correctionText");

  const answer = { status: "corrected", correctionText: "Lot 12", reason: "left over" };
  await member.post(path, answer, { "idempotency-key": "k" });
  const again = await member.post(path, answer, { "idempotency-key": "k" });
  expect(again).toMatchObject({ correctionText: "Lot 12", reason: null });
  for (const person of [member, admin]) {
    expect((await person.get("/notifications")).items).toMatchObject([
      { topic: "general", targetType: "request", targetId: id },
    ]);
  }
});

test("of two answers sent at once, one stands", async () => {
  const { member, addRequest } = await testOffice();
  const path = `/requests/${(await addRequest()).id}/answer`;
  const replies = await Promise.all([
    member.send("POST", path, { status: "authorized" }),
    member.send("POST", path, { status: "rejected", reason: "Not mine" }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("its recipient and administrators read a request, and only its recipient answers", async () => {
  const { admin, member, join, addRequest } = await testOffice();
  const others = [await join({ role: "staff" }), await join({ role: "support" })];
  const { id, documentKey } = await addRequest();
  for (const path of [`/requests/${id}`, `/media/${documentKey}`]) {
    expect(await statusesFor(path, [member, admin, ...others])).toEqual([200, 200, 404, 404]);
  }
  for (const person of [admin, ...others]) {
    const reply = await person.send("POST", `/requests/${id}/answer`, { status: "authorized" });
    expect([reply.status, (await person.get("/requests")).items]).toEqual([404, []]);
  }
});

test("an internal request goes to another administrator, and is theirs only while they are one", async () => {
  const { admin, member, join, addRequest } = await testOffice();
  for (const { user } of [member, admin]) {
    await expect(addRequest({ internal: true, recipientUserId: user.id })).rejects.toThrow(
      /422.*recipientUserId/,
    );
  }
  const colleague = await join({ role: "admin" });
  await addRequest();
  const { id, documentKey } = await addRequest({
    internal: true,
    recipientUserId: colleague.user.id,
  });
  expect((await colleague.get("/requests")).items).toMatchObject([{ id, internal: true }]);
  expect((await admin.get("/admin/requests?internal=true")).items).toMatchObject([{ id }]);

  await admin.patch(`/admin/users/${colleague.user.id}`, { role: "staff" });
  expect((await colleague.get("/requests")).items).toEqual([]);
  for (const path of [`/requests/${id}`, `/media/${documentKey}`]) {
    expect(await statusesFor(path, [colleague])).toEqual([404]);
  }
});

test("a request needs a real recipient and the office's own PDF or JPEG", async () => {
  const { admin, member, addRequest } = await testOffice();
  for (const change of [
    { recipientUserId: crypto.randomUUID() },
    { documentKey: await uploadPng(admin) },
    { documentKey: await uploadPdf(member) },
  ]) {
    await expect(addRequest(change)).rejects.toThrow(new RegExp(`422.*${Object.keys(change)}`));
  }
  expect((await member.get("/notifications")).items).toEqual([]);
});

test("requests of one instant each come once, and pending ones can be listed alone", async () => {
  setClock("2027-03-01T12:00:00Z");
  const { admin, member, addRequest } = await testOffice();
  const documentKey = await uploadPdf(admin);
  const ids = [];
  for (let n = 0; n < 23; n++) ids.push((await addRequest({ documentKey })).id);
  ids.sort().reverse();
  await member.post(`/requests/${ids[0]}/answer`, { status: "authorized" });

  const idsIn = async (person, path) => (await readAll(person, path)).map(({ id }) => id);
  expect(await idsIn(admin, "/admin/requests")).toEqual(ids);
  expect(await idsIn(member, "/requests")).toEqual(ids);
  expect(await idsIn(member, "/requests?status=pending")).toEqual(ids.slice(1));
});
