import { BUILT_IN_GROUPS, MINUTE } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { testConsole } from "../support";

const { band, staff } = BUILT_IN_GROUPS;
const [TWO, THREE, FOUR] = [2, 3, 4].map((hour) => `2027-03-01T0${hour}:00:00.000Z`);

async function office() {
  const community = await testConsole({ now: TWO });
  const { admin, guest } = community;
  return {
    ...community,
    send: (severity, { expiresAt, ...fields } = {}) =>
      admin.publish({
        kind: "alert",
        alert: { severity, instructions: "Be ready.", area: "North shore", expiresAt },
        ...fields,
      }),
    update: ({ id }, body, sender = admin) =>
      sender.send("POST", `/admin/posts/${id}/alert-updates`, { text: "News.", ...body }),
    strip: async () => (await guest.get("/feed")).alerts.map(({ id }) => id),
  };
}

test("an alert that is opened to more people reaches them by Inbox and mail", async () => {
  const { app, join, mail, edit, send } = await office();
  const member = await join({ groupIds: [band] });
  const lettersToMember = async () => {
    await app.jobs.runAll();
    return (await mail()).filter(({ to }) => to.includes(member.user.email)).length;
  };
  const order = await send("emergency", { audienceGroupIds: [staff] });
  expect(await lettersToMember()).toBe(0);
  await edit(order, { audienceGroupIds: [] });
  expect(await lettersToMember()).toBe(1);
  await edit(order, { audienceGroupIds: [band], title: "A corrected title" });
  expect(await lettersToMember()).toBe(1);
  const { items } = await member.get("/notifications");
  expect(items).toMatchObject([{ alert: { latest: true } }, { alert: { latest: false } }]);
});

test("an ended alert that is opened to more people raises nothing", async () => {
  const { admin, edit, send, update } = await office();
  const order = await send("emergency", { audienceGroupIds: [staff] });
  await update(order, { allClear: true });
  await edit(order, { audienceGroupIds: [] });
  expect((await admin.get("/notifications")).items).toHaveLength(2);
});

test("an all-clear sets no expiry, and the alert can then be archived", async () => {
  const { edit, send, update, strip } = await office();
  const order = await send("emergency");
  const { body } = await update(order, { allClear: true, expiresAt: FOUR });
  expect(body.alert).toMatchObject({ endedAt: TWO, expiresAt: null });
  await edit(order, { status: "archived" });
  expect(await strip()).toEqual([]);
});

test("a sent alert keeps its time", async () => {
  const { refusalOf, send } = await office();
  const earlier = { publishAt: "2027-02-01T00:00:00Z" };
  expect(await refusalOf(await send("emergency"), earlier)).toEqual([409, "alert_sent"]);
});

test("an alert cannot be scheduled or start expired, nor an emergency expire", async () => {
  const { send } = await office();
  await expect(send("warning", { publishAt: THREE })).rejects.toThrow(/422.*"publishAt"/);
  await expect(send("warning", { expiresAt: TWO })).rejects.toThrow(/422.*"alert.expiresAt"/);
  await expect(send("emergency", { expiresAt: FOUR })).rejects.toThrow(/422.*"alert.expiresAt"/);
});

test("a drafted alert takes no update, and starts when it is sent", async () => {
  const { at, edit, send, update, strip } = await office();
  const draft = await send("warning", { status: "draft", pinned: true, notify: false });
  expect([(await update(draft)).status, await strip()]).toEqual([409, []]);
  await at(THREE);
  const alert = { severity: "emergency", instructions: "Leave now." };
  expect(await edit(draft, { status: "published", alert })).toMatchObject({
    publishAt: THREE,
    pinned: false,
    notify: true,
    topic: "emergency",
    alert: { ...alert, firstSeverity: "emergency", updatedAt: THREE, updates: [] },
  });
});

test("an update changes only what it names, and can put off or remove the expiry", async () => {
  const { guest, app, at, send, update } = await office();
  const warning = await send("warning", { expiresAt: THREE });
  const state = async () => (await app.jobs.runAll(), (await guest.get("/feed")).alerts[0].alert);
  expect((await update(warning, { expiresAt: TWO })).body.fields).toHaveProperty("expiresAt");
  await update(warning, { expiresAt: FOUR });
  await at(THREE);
  expect(await state()).toMatchObject({ ending: null, area: "North shore", expiresAt: FOUR });
  await update(warning, { expiresAt: null, area: null });
  await at("2027-09-01T00:00:00Z");
  expect(await state()).toMatchObject({ ending: null, area: null, instructions: "Be ready." });
});

test("an expired alert takes no update, and an edit does not revive it", async () => {
  const { at, edit, send, update } = await office();
  const warning = await send("warning", { expiresAt: THREE });
  await at(FOUR);
  expect((await update(warning, { expiresAt: null })).body.code).toBe("alert_ended");
  const { alert } = await edit(warning, { body: "Corrected." });
  expect(alert).toMatchObject({ ending: "expired", endedAt: THREE });
});

test("alerts sort by severity, then by latest update, with ended ones last", async () => {
  const { at, send, update, strip } = await office();
  const sent = [];
  for (const severity of ["warning", "warning", "emergency", "advisory"]) {
    await at(Date.now() + MINUTE);
    sent.push(await send(severity));
  }
  const inOrder = (...places) => places.map((place) => sent[place].id);
  expect(await strip()).toEqual(inOrder(2, 1, 0, 3));
  await update(sent[0]);
  await update(sent[2], { withdrawn: true });
  expect(await strip()).toEqual(inOrder(0, 1, 3, 2));
});

test("of two administrators at once, both updates stay and only one ending", async () => {
  const { guest, join, send, update } = await office();
  const colleague = await join({ role: "admin" });
  const order = await send("emergency");
  await Promise.all([
    update(order, { area: "Both shores" }),
    update(order, { title: "Leave by boat" }, colleague),
  ]);
  const endings = await Promise.all([
    update(order, { allClear: true }),
    update(order, { withdrawn: true }, colleague),
  ]);
  expect(endings.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await guest.get(`/posts/${order.id}`)).toMatchObject({
    title: "Leave by boat",
    alert: { area: "Both shores", updates: [{}, {}, {}] },
  });
});
