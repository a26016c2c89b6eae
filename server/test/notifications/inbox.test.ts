import { UNREAD_WINDOW } from "@tribal-news/contract";
import { expect, test } from "vitest";
import { sendNotification } from "../../src/notifications/send";
import { setClock, testCommunity } from "../support";
import { BAND, sendAlert, sendNotice, STAFF, updateAlert } from "./support";

async function setUp() {
  const community = await testCommunity();
  const admin = await community.join({ role: "admin" });
  return { ...community, admin, member: await community.join({ groupIds: [BAND] }) };
}

const inbox = (client) => client.get("/notifications");
const titles = async (client) => (await inbox(client)).items.map(({ title }) => title);

test("a post with notify on reaches the Inbox, and one without it or a draft does not", async () => {
  const { admin, member, guest } = await setUp();
  const job = await admin.publish({
    category: "job",
    title: "Nurse",
    body: "**Full** time",
    notify: true,
  });
  await admin.publish({ title: "Quiet" });
  await admin.publish({ title: "Draft", notify: true, status: "draft" });

  expect(await inbox(member)).toMatchObject({
    unread: 1,
    items: [
      {
        topic: "jobs",
        title: "Nurse",
        body: "Full time",
        targetType: "post",
        targetId: job.id,
        readAt: null,
        restricted: false,
        alert: null,
      },
    ],
  });
  expect(await titles(guest)).toEqual([]);
});

test("a post scheduled while the server was down gives one item after the restart", async () => {
  setClock("2027-03-01T09:55:00Z");
  const first = await setUp();
  await first.admin.publish({ title: "At ten", notify: true, publishAt: "2027-03-01T10:00:00Z" });
  setClock("2027-03-01T09:59:00Z");
  await first.app.jobs.runAll();
  expect(await titles(first.member)).toEqual([]);
  await first.stop();

  setClock("2027-03-01T10:05:00Z");
  const servers = [
    await testCommunity({ env: first.env }),
    await testCommunity({ env: first.env }),
  ];
  for (const { app } of [...servers, ...servers]) await app.jobs.runAll();
  expect(await titles(await servers[0].join())).toEqual(["At ten"]);
});

test("after an all-clear, a first sync finds nothing that says to leave", async () => {
  setClock("2027-07-01T02:00:00Z");
  const { admin, guest, join } = await setUp();
  const alert = await sendAlert(admin);
  expect((await inbox(guest)).items).toMatchObject([
    {
      body: "Leave now by the south bridge.",
      alert: { severity: "emergency", inEffect: true, latest: true },
    },
  ]);
  setClock("2027-07-01T03:00:00Z");
  await updateAlert(await join({ role: "admin" }), alert, {
    text: "You may go home.",
    allClear: true,
  });

  setClock("2027-07-01T07:00:00Z");
  const { items } = await inbox(guest);
  expect(items).toMatchObject([
    { title: "All clear: Evacuation order", alert: { inEffect: false, latest: true } },
    { alert: { inEffect: false, latest: false } },
  ]);
  expect(JSON.stringify(items)).not.toContain("Leave now");
});

test("an alert's item stops being in effect at its expiry", async () => {
  setClock("2027-07-01T11:59:00Z");
  const { admin, guest } = await setUp();
  await sendAlert(admin, { alert: { severity: "warning", expiresAt: "2027-07-01T12:00:00Z" } });
  expect((await inbox(guest)).items[0].alert.inEffect).toBe(true);
  setClock("2027-07-01T12:00:00Z");
  expect((await inbox(guest)).items[0].alert.inEffect).toBe(false);
});

test("an item follows its post's audience, words and status", async () => {
  const { admin, member } = await setUp();
  const { id } = await admin.publish({
    title: "Layoffs",
    body: "Names",
    notify: true,
    audienceGroupIds: [STAFF],
  });
  const change = (fields) => admin.patch(`/admin/posts/${id}`, fields);
  expect(await titles(member)).toEqual([]);

  await change({ title: "Office changes", body: "In May", audienceGroupIds: [BAND, STAFF] });
  expect(await inbox(member)).toMatchObject({
    items: [{ title: "Office changes", body: "In May", restricted: true }],
  });
  expect(await inbox(admin)).toMatchObject({ items: [{}], unread: 1 });
  await change({ status: "archived" });
  expect(await inbox(member)).toMatchObject({ items: [], unread: 0 });
  await change({ status: "published" });
  expect(await titles(member)).toEqual(["Office changes"]);
  await change({ audienceGroupIds: [STAFF] });
  expect(await inbox(member)).toMatchObject({ items: [], unread: 0 });
});

test("read marks belong to each person, and what came before registering is read", async () => {
  setClock("2027-03-01T10:00:00Z");
  const { admin, member, join } = await setUp();
  const notice = await sendNotice(admin);
  const read = await member.post(`/notifications/${notice.id}/read`);
  setClock("2027-03-01T10:01:00Z");

  expect(await member.post(`/notifications/${notice.id}/read`)).toEqual(read);
  expect(await inbox(member)).toMatchObject({
    unread: 0,
    items: [{ readAt: "2027-03-01T10:00:00.000Z" }],
  });
  expect(await inbox(admin)).toMatchObject({ unread: 1, items: [{ readAt: null }] });
  expect(await inbox(await join())).toMatchObject({
    unread: 0,
    items: [{ readAt: expect.any(String) }],
  });
});

test("marking all read spares what the person has not been shown", async () => {
  setClock("2027-03-01T10:00:00Z");
  const { admin, member } = await setUp();
  const [first, shown] = [
    await sendNotice(admin),
    await sendNotice(admin),
    await sendNotice(admin),
  ];
  await member.post("/notifications/read-all", { throughId: shown.id });
  await member.post("/notifications/read-all", { throughId: first.id });
  expect((await inbox(member)).items.map(({ readAt }) => readAt !== null)).toEqual([
    false,
    true,
    true,
  ]);

  await member.post("/notifications/read-all");
  expect((await inbox(member)).unread).toBe(0);
  await sendNotice(admin);
  expect((await inbox(member)).unread).toBe(1);
});

test("items sent in one instant to mixed audiences are each paged once, newest first", async () => {
  setClock("2027-03-01T10:00:00Z");
  const { store, join } = await setUp();
  const reader = await join({ groupIds: [BAND, STAFF] });
  const audiences = [{ groupIds: [] }, { groupIds: [BAND, STAFF] }, { userId: reader.user.id }];
  const sent = Array.from({ length: UNREAD_WINDOW + 5 }, (_, index) => `${index}`);
  await store.write(async (tx) => {
    for (const title of sent) {
      await sendNotification(tx, { topic: "general", title, body: "", to: audiences[title % 3] });
    }
  });

  const seen = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await reader.get(`/notifications?cursor=${cursor}`);
    expect(page.unread).toBe(UNREAD_WINDOW);
    seen.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(sent.toReversed());
});

test("a notice goes to its groups, or to one person alone, and once however often it is sent", async () => {
  const { admin, member, guest, join } = await setUp();
  const other = await join({ groupIds: [BAND] });
  const body = { topic: "meetings", title: "Band", body: "", audienceGroupIds: [BAND] };
  for (let sent = 0; sent < 2; sent++)
    await admin.post("/admin/notifications", body, { "idempotency-key": "k" });
  const own = await sendNotice(admin, {
    title: "Yours",
    audienceGroupIds: [BAND],
    userId: member.user.id,
  });
  await sendNotice(admin, { title: "All" });

  expect(await titles(member)).toEqual(["All", "Yours", "Band"]);
  expect(await titles(other)).toEqual(["All", "Band"]);
  expect(await titles(admin)).toEqual(["All"]);
  expect(await titles(guest)).toEqual([]);
  expect((await other.send("POST", `/notifications/${own.id}/read`)).status).toBe(404);
  expect((await member.send("POST", "/admin/notifications", body)).status).toBe(403);
});

test("a notice reaches only those who may open what it leads to", async () => {
  const { admin, member, join } = await setUp();
  const agent = await join({ role: "support" });
  const form = await admin.post("/admin/forms", {
    title: "Leave",
    fields: [{ key: "why", label: "Why", type: "text", required: false }],
    requiresSignature: false,
    audienceGroupIds: [STAFF],
    open: true,
  });
  const ticket = await admin.post("/tickets", { subject: "Help", text: "Please" });
  await sendNotice(admin, { title: "Form", targetType: "form", targetId: form.id });
  await sendNotice(admin, { title: "Ticket", targetType: "ticket", targetId: ticket.id });

  expect(await titles(member)).toEqual([]);
  expect(await titles(agent)).toContain("Ticket");
  expect(await titles(admin)).toEqual(expect.arrayContaining(["Form", "Ticket"]));
});

test.each([
  ["topic", { topic: "emergency" }],
  ["title", { title: " " }],
  ["audienceGroupIds", { audienceGroupIds: undefined }],
  ["audienceGroupIds", { audienceGroupIds: [crypto.randomUUID()] }],
  ["userId", { userId: crypto.randomUUID() }],
  ["targetId", { targetType: "post" }],
  ["targetId", { targetType: "request", targetId: crypto.randomUUID() }],
])("a notice with a bad %s is refused under that field (%#)", async (field, fields) => {
  const { admin } = await setUp();
  await expect(sendNotice(admin, fields)).rejects.toThrow(new RegExp(`422.*"fields":{"${field}"`));
});
