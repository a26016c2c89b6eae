import { expect, test } from "vitest";
import { testConsole, titlesOf } from "../support";

const UPCOMING = "/feed?category=event&view=upcoming";
const OPEN = "/feed?category=job&view=open";

async function office() {
  const community = await testConsole({ now: "2027-03-01T09:00:00Z" });
  const { admin, guest } = community;
  return {
    ...community,
    event: (title, eventStart, more) =>
      admin.publish({ category: "event", title, eventStart, ...more }),
    job: (title, jobClosesAt) => admin.publish({ category: "job", title, jobClosesAt }),
    views: async () => [titlesOf(await guest.get(OPEN)), titlesOf(await guest.get(UPCOMING))],
    moveNation: (timeZone) => admin.put("/admin/community", { name: "Sample Nation", timeZone }),
  };
}

test("an instant is read in each of its usual spellings, and never without a zone", async () => {
  const { event } = await office();
  for (const start of ["2027-07-10T22:00Z", "2027-07-10T18:00-0400", "2027-07-10 18:00:00-04:00"]) {
    expect((await event("Feast", start)).eventStart).toBe("2027-07-10T22:00:00.000Z");
  }
  for (const start of ["2027-07-10T18:00:00", "2027-07-10", "2027-02-30T18:00Z"]) {
    await expect(event("Feast", start)).rejects.toThrow(/422.*with its zone/);
  }
});

test("a moved event keeps its place and its old time, and can notify again", async () => {
  const { admin, at, edit, event } = await office();
  const feast = await event("Feast", "2027-04-01T01:00:00Z", { notify: true });
  await at("2027-03-02T00:00:00Z");
  expect((await edit(feast, { featured: true, publishAt: null })).editedAt).toBeNull();
  const moved = await edit(feast, { eventStart: "2027-04-02T01:00:00Z", notifyAgain: true });
  expect(moved).toMatchObject({
    publishAt: feast.publishAt,
    previousEventStart: feast.eventStart,
    editedAt: "2027-03-02T00:00:00.000Z",
  });
  expect(titlesOf(await admin.get("/notifications"))).toEqual(["Moved: Feast", "Moved: Feast"]);
  expect((await edit(feast, { body: "Bring a dish." })).previousEventStart).toBe(feast.eventStart);
  expect(await edit(feast, { category: "news" })).toMatchObject({
    eventStart: null,
    previousEventStart: null,
  });
});

test("an event is not marked as moved when readers knew no other start", async () => {
  const { edit, event } = await office();
  const start = "2027-04-01T01:00:00Z";
  const later = { eventStart: "2027-04-05T01:00:00Z" };
  const cases = [
    [{ status: "draft" }, { ...later, status: "published" }],
    [{ publishAt: "2027-03-20T00:00:00Z" }, later],
    [{}, { eventStart: "2027-03-31T18:00:00-07:00" }],
    [{}, { allDay: true, eventStart: "2027-03-31T07:00:00Z" }],
  ];
  for (const [fields, change] of cases) {
    const changed = await edit(await event("Feast", start, fields), change);
    expect(changed.previousEventStart).toBeNull();
  }
});

test("Upcoming follows a move, keeps a cancelled event, and gives one with no end an hour", async () => {
  const { guest, at, edit, event } = await office();
  const first = await event("First", "2027-04-01T01:00:00Z");
  const second = await event("Second", "2027-04-02T01:00:00Z");
  const past = await event("Past", "2027-02-01T01:00:00Z");
  await edit(first, { eventStart: "2027-04-03T01:00:00Z" });
  await edit(second, { cancelled: true });
  await edit(past, { eventStart: "2027-05-01T01:00:00Z" });
  await at("2027-04-02T01:59:59Z");
  expect((await guest.get(UPCOMING)).items).toMatchObject([
    { title: "Second", cancelled: true },
    { title: "First" },
    { title: "Past" },
  ]);
  await at("2027-04-02T02:00:00Z");
  expect(titlesOf(await guest.get(UPCOMING))).toEqual(["First", "Past"]);
});

test("Upcoming and Open hold what is not over in the Nation's zone, soonest first", async () => {
  const { at, event, job, views } = await office();
  await job("Ongoing");
  await job("July", "2027-07-31");
  await event("Fall", "2027-10-01T19:00:00Z");
  await event("Day", "2027-07-31T07:00:00Z", { allDay: true });
  await at("2027-08-01T06:59:59Z");
  expect(await views()).toEqual([
    ["July", "Ongoing"],
    ["Day", "Fall"],
  ]);
  await at("2027-08-01T07:00:00Z");
  expect(await views()).toEqual([["Ongoing"], ["Fall"]]);
});

test("a closed job stays in the list, and opens again when its closing day is put off", async () => {
  const { guest, app, at, edit, job } = await office();
  const cook = await job("Cook", "2027-03-02");
  await at("2027-03-10T00:00:00Z");
  await app.jobs.runAll();
  expect(titlesOf(await guest.get(OPEN))).toEqual([]);
  expect((await guest.get("/feed?category=job")).items).toEqual([cook]);
  await edit(cook, { jobClosesAt: "2027-03-20" });
  expect(titlesOf(await guest.get(OPEN))).toEqual(["Cook"]);
});

test("a change of the Nation's zone keeps all-day events and closing days on their dates", async () => {
  const { guest, at, edit, event, job, views, moveNation } = await office();
  const camp = await event("Camp", "2027-07-20T07:00:00Z", { allDay: true });
  await edit(camp, { eventStart: "2027-07-30T07:00:00Z", eventEnd: "2027-08-01T07:00:00Z" });
  const timed = await event("Timed", "2027-10-01T19:00:00Z");
  await job("July", "2027-07-31");
  const before = await guest.get(`/posts/${camp.id}`);

  await moveNation("America/Halifax");
  expect(await guest.get(`/posts/${camp.id}`)).toEqual({
    ...before,
    previousEventStart: "2027-07-20T03:00:00.000Z",
    eventStart: "2027-07-30T03:00:00.000Z",
    eventEnd: "2027-08-01T03:00:00.000Z",
  });
  expect(await guest.get(`/posts/${timed.id}`)).toEqual(timed);
  await at("2027-08-01T03:00:00Z");
  expect(await views()).toEqual([[], ["Timed"]]);

  await moveNation("America/Vancouver");
  expect(await guest.get(`/posts/${camp.id}`)).toEqual(before);
  expect(await views()).toEqual([["July"], ["Camp", "Timed"]]);
});
