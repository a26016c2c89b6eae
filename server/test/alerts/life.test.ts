import { expect, test } from "vitest";
import { setClock, testCommunity } from "../support";

const alertOf = (severity, more) => ({
  kind: "alert",
  alert: { severity, instructions: "Be ready.", ...more },
});

test("an alert from first warning to all-clear, and into the list a day later", async () => {
  setClock("2027-03-01T02:00:00Z");
  const { guest, join } = await testCommunity();
  const admin = await join({ role: "admin" });
  const fire = await admin.publish(alertOf("warning", { expiresAt: "2027-03-01T05:00:00Z" }));
  const water = await admin.publish(alertOf("advisory"));
  const update = (body) =>
    admin.send("POST", `/admin/posts/${fire.id}/alert-updates`, { text: "News.", ...body });
  const strip = async () => (await guest.get("/feed?category=job")).alerts.map((post) => post.id);

  const edits = [
    { status: "archived" },
    { status: "draft" },
    { publishAt: "2027-04-01T00:00:00Z" },
  ];
  for (const edit of [...edits, alertOf("advisory"), { kind: "standard" }]) {
    expect((await admin.send("PATCH", `/admin/posts/${fire.id}`, edit)).status).toBe(409);
  }
  expect((await update({ severity: "emergency" })).body.fields).toHaveProperty("instructions");
  const order = await update({ severity: "emergency", instructions: "Leave now." });
  expect(order.body.alert).toMatchObject({ severity: "emergency", expiresAt: null, endedAt: null });
  expect(await strip()).toEqual([fire.id, water.id]);

  expect((await update({ allClear: true })).body.alert.ending).toBe("allClear");
  expect((await update({})).status).toBe(409);
  expect(await strip()).toEqual([water.id, fire.id]);
  expect((await admin.get("/admin/alerts")).items).toMatchObject([
    { id: water.id },
    { id: fire.id },
  ]);
  expect((await guest.get("/feed")).items).toEqual([]);
  setClock("2027-03-02T02:00:00Z");
  expect(await guest.get("/feed")).toMatchObject({
    alerts: [{ id: water.id }],
    items: [{ id: fire.id }],
  });
});

test("a warning expires on the dot, and open apps are told once", async () => {
  setClock("2027-03-01T11:00:00Z");
  const { guest, join, app, store } = await testCommunity();
  const expiresAt = "2027-03-01T12:00:00.000Z";
  const { id } = await (await join({ role: "admin" })).publish(alertOf("warning", { expiresAt }));
  expect((await guest.get("/feed")).alerts[0].alert.endedAt).toBeNull();
  const heard = [];
  store.changes.on("change", (change) => heard.push(change));
  setClock(expiresAt);
  expect((await guest.get("/feed")).alerts[0].alert).toMatchObject({
    endedAt: expiresAt,
    ending: "expired",
  });
  await app.jobs.runAll();
  await app.jobs.runAll();
  expect(heard).toMatchObject([{ type: "alert", id }]);
});
