import { expect, test } from "vitest";
import { createUser } from "../../src/accounts/users";
import { PASSWORD, setClock, testCommunity } from "../support";
import { BAND, sendAlert, STAFF, startMailServer, until, updateAlert } from "./support";

/** A community with a mail server and `count` band members, `m0@example.org` and on. */
async function setUp(count) {
  const post = await startMailServer();
  const community = await testCommunity({ env: post.env });
  const admin = await community.join({ role: "admin", email: "admin@example.org" });
  const emails = Array.from({ length: count }, (_, index) => `m${index}@example.org`);
  const ids = await community.store.write(async (tx) => {
    const made = [];
    for (const email of emails) {
      made.push(await createUser(tx, { name: "M", email, passwordHash: "", groupIds: [BAND] }));
    }
    return made;
  });
  return {
    ...community,
    post,
    admin,
    emails,
    ids,
    warn: (fields) => sendAlert(admin, { audienceGroupIds: [BAND], ...fields }),
    delivery: ({ id }) => admin.get(`/admin/posts/${id}/delivery`),
    recipients: () => post.letters.map(({ to }) => to).sort(),
    /** Runs the queue at a time of day on the tests' one date. */
    async runAt(time) {
      // Letters on their way must land first, or the jump in time would outlast their hold.
      await community.app.jobs.runAll();
      setClock(`2027-07-01T${time}Z`);
      await community.app.jobs.runAll();
    },
  };
}

async function duringOutage(count, fields) {
  setClock("2027-07-01T02:00:00Z");
  const scene = await setUp(count);
  scene.post.isDown = true;
  const alert = await scene.warn(fields);
  await scene.runAt("02:00:00");
  return { ...scene, alert };
}

test("an alert is mailed at once, one message a person, whatever their groups", async () => {
  const { post, emails, warn, delivery, recipients, join } = await setUp(7);
  await join({ groupIds: [BAND, STAFF], email: "both@example.org" });
  await join({ email: "outsider@example.org" });
  const alert = await warn({ title: "Fire at Tk’emlúps", audienceGroupIds: [BAND, STAFF] });

  const counts = { addressed: 9, mailed: 9, waiting: 0, failed: 0, mailDelivers: true };
  await until(async () => expect(await delivery(alert)).toEqual(counts));
  expect(recipients()).toEqual(["admin@example.org", "both@example.org", ...emails]);
  expect(post.letters[0].subject).toBe("EMERGENCY: Fire at Tk’emlúps");
  expect(post.letters[0].text).toContain("What to do: Leave now by the south bridge.");
  expect(post.letters[0].text).toContain(`/app/posts/${alert.id}`);
});

test("a refused address stops no other, and a busy one is tried again later", async () => {
  setClock("2027-07-01T02:00:00Z");
  const { post, warn, delivery, runAt } = await setUp(8);
  post.answer = (address) => ({ "m1@example.org": 550, "m2@example.org": 451 })[address];
  const alert = await warn();
  await runAt("02:00:10");
  expect(await delivery(alert)).toMatchObject({ addressed: 8, mailed: 6, waiting: 1, failed: 1 });
  expect(post.tried).toHaveLength(8);

  post.answer = () => undefined;
  await runAt("02:01:00");
  expect(await delivery(alert)).toMatchObject({ mailed: 7, waiting: 0, failed: 1 });
});

test("mail that the server refuses to relay goes out once that is put right", async () => {
  setClock("2027-07-01T02:00:00Z");
  const { post, warn, delivery, runAt } = await setUp(3);
  Object.assign(post, { answer: () => 554, reason: "5.7.1 Relay access denied" });
  const alert = await warn();
  await runAt("02:00:10");
  post.answer = () => undefined;
  await runAt("02:01:00");
  expect(await delivery(alert)).toMatchObject({ mailed: 3, failed: 0 });
});

test("mail held up by an outage survives a restart, and two servers send each letter once", async () => {
  const { post, alert, emails, delivery, recipients, env, stop, store } = await duringOutage(30);
  expect(await delivery(alert)).toMatchObject({ addressed: 30, mailed: 0, waiting: 30 });
  await stop();
  post.isDown = false;
  // SQLite is for one server.
  const servers = [await testCommunity({ env })];
  if (store.engine === "postgres") servers.push(await testCommunity({ env }));
  setClock("2027-07-01T02:10:00Z");
  await Promise.all(servers.map(({ app }) => app.jobs.runAll()));
  expect(recipients()).toEqual(emails.toSorted());
});

test("an unsent order is dropped when the all-clear overtakes it", async () => {
  const { post, admin, alert, runAt } = await duringOutage(8);
  await updateAlert(admin, alert, { text: "You may go home.", allClear: true });
  post.isDown = false;
  await runAt("02:05:00");
  await runAt("02:10:00");
  expect(post.letters.map(({ subject }) => subject)).toEqual(
    Array(8).fill("ALL CLEAR: Evacuation order"),
  );
  expect(JSON.stringify(post.letters)).not.toContain("Leave now");
});

test("an all-clear never passes an order that is still on its way to the same person", async () => {
  const { post, admin, warn, app, store, delivery } = await setUp(1);
  let accept;
  post.answer = () => new Promise((resolve) => (accept = resolve));
  const alert = await warn();
  await until(() => expect(post.tried).toHaveLength(1));
  post.answer = () => undefined;
  await updateAlert(admin, alert, { text: "Go home.", allClear: true });
  // Once the all-clear's letter is in the queue, the same step would have taken it if it could.
  const letters = store.db.selectFrom("alertLetters").select("round");
  await until(async () => expect(await letters.execute()).toEqual([{ round: 2 }]));
  accept();
  await app.jobs.runAll();
  expect(post.letters.map(({ subject }) => subject.split(":")[0])).toEqual([
    "EMERGENCY",
    "ALL CLEAR",
  ]);
  expect(post.letters[0].messageId).not.toBe(post.letters[1].messageId);
  expect(await delivery(alert)).toMatchObject({ addressed: 1, mailed: 1, waiting: 0 });
});

test("nothing is mailed after the alert has expired", async () => {
  const alert = { severity: "warning", expiresAt: "2027-07-01T02:05:00Z" };
  const scene = await duringOutage(3, { alert });
  scene.post.isDown = false;
  setClock("2027-07-01T02:10:00Z");
  await scene.app.jobs.runAll();
  expect(scene.post.letters).toEqual([]);
  expect((await scene.delivery(scene.alert)).waiting).toBe(0);
});

test("someone taken out of the audience gets no waiting letter", async () => {
  const { post, admin, ids, recipients, runAt, alert, delivery } = await duringOutage(2);
  await admin.patch(`/admin/users/${ids[0]}`, { groupIds: [] });
  post.isDown = false;
  await runAt("02:10:00");
  expect(recipients()).toEqual(["m1@example.org"]);
  expect(await delivery(alert)).toMatchObject({ addressed: 1, mailed: 1, waiting: 0 });
});

test("a deleted account's letter stops counting as waiting", async () => {
  const { post, warn, delivery, join, app } = await setUp(2);
  const leaver = await join({ groupIds: [BAND] });
  post.isDown = true;
  const alert = await warn();
  await app.jobs.runAll();
  await leaver.delete("/me", { password: PASSWORD });
  expect(await delivery(alert)).toMatchObject({ addressed: 2, waiting: 2 });
});

test("addresses that hang, or make the mail server hang up, stop no other", async () => {
  const { post, warn, delivery } = await setUp(12);
  let accept;
  const stuck = new Promise((resolve) => (accept = resolve));
  // The first five take up every connection.
  post.answer = (address) => {
    const place = [...new Set(post.tried)].indexOf(address);
    return [stuck, "hang up", "hang up", "hang up", "hang up"][place];
  };
  const alert = await warn();
  await until(async () => expect(await delivery(alert)).toMatchObject({ mailed: 7, waiting: 5 }));
  accept();
});

test("an emergency's letters go ahead of an advisory's", async () => {
  const { post, warn, runAt, app } = await duringOutage(12, { alert: { severity: "advisory" } });
  await warn();
  await runAt("02:00:00");
  post.isDown = false;
  setClock("2027-07-01T02:10:00Z");
  await app.jobs.runAll();
  expect(post.letters).toHaveLength(24);
  expect(post.letters[0].subject).toMatch(/^EMERGENCY/);
});

test("a verification code goes out while every alert connection is stuck", async () => {
  const { post, warn, guest } = await setUp(10);
  let accept;
  const stuck = new Promise((resolve) => (accept = resolve));
  post.answer = (address) => (address.startsWith("m") ? stuck : undefined);
  await warn();
  await until(() => expect(post.tried).toHaveLength(5));
  await guest.post("/auth/register", {
    name: "New",
    email: "new@example.org",
    password: "long enough",
  });
  await until(() => expect(post.letters).toMatchObject([{ to: "new@example.org" }]));
  accept();
});

test("an audience of several batches is all addressed, and without a mail server none counts as mailed", async () => {
  const { store, join, app, mail } = await testCommunity();
  const admin = await join({ role: "admin" });
  await store.write(async (tx) => {
    for (let index = 0; index < 520; index++) {
      await createUser(tx, { name: "M", email: `m${index}@example.org`, passwordHash: "" });
    }
  });
  const { id } = await sendAlert(admin);
  expect((await admin.get(`/admin/posts/${id}/delivery`)).addressed).toBe(521);
  await app.jobs.runAll();

  const counts = { addressed: 521, mailed: 0, waiting: 0, failed: 0, mailDelivers: false };
  expect(await admin.get(`/admin/posts/${id}/delivery`)).toEqual(counts);
  const addresses = (await mail()).map(({ to }) => to);
  expect([addresses.length, new Set(addresses).size]).toEqual([521, 521]);
});
