import { expect, test } from "vitest";
import { sendAlert, STAFF, updateAlert } from "../notifications/support";
import { setClock, testConsole } from "../support";

async function setUp() {
  const community = await testConsole({ now: "2027-01-10T10:00:00.123Z" });
  const { admin } = community;
  const publishEvent = (fields) =>
    admin.publish({ category: "event", eventStart: "2027-07-10T22:00:00Z", ...fields });
  /** Each CAP message that the Atom feed links to, oldest first. */
  async function capMessages() {
    const atom = await community.guest.get("/public/alerts.atom");
    const links = [...atom.matchAll(/type="application\/cap\+xml" href="([^"]+)"/g)].reverse();
    return Promise.all(links.map(([, link]) => community.guest.get(new URL(link).pathname)));
  }
  return { ...community, publishEvent, capMessages };
}

const field = (xml, name) => new RegExp(`<${name}>(.*?)</${name}>`, "s").exec(xml)?.[1];
const lines = (ics) => ics.replaceAll("\r\n ", "").split("\r\n");

test("each step of an alert is a CAP message that names the ones before it", async () => {
  const { admin, capMessages, url } = await setUp();
  const warning = {
    severity: "warning",
    instructions: "Be ready.",
    expiresAt: "2027-01-11T00:00:00Z",
  };
  const alert = await sendAlert(admin, { title: "Fire", alert: warning });
  const [asFirstSent] = await capMessages();
  await updateAlert(admin, alert, {
    text: "Closer.",
    title: "Order",
    severity: "emergency",
    instructions: "Leave.",
  });
  await updateAlert(admin, alert, { text: "Out.", allClear: true });

  const [first, second, third] = await capMessages();
  const of = (name) => [first, second, third].map((xml) => field(xml, name));
  expect(first).toBe(asFirstSent);
  expect(of("msgType")).toEqual(["Alert", "Update", "Update"]);
  expect(of("instruction")).toEqual(["Be ready.", "Leave.", undefined]);
  expect(of("severity")).toEqual(["Severe", "Extreme", "Minor"]);
  expect(of("expires")).toEqual(["2027-01-11T00:00:00-00:00", undefined, undefined]);
  expect(of("responseType")).toEqual([undefined, undefined, "AllClear"]);
  const names = of("identifier").map(
    (id) => `${new URL(url).host},${id},2027-01-10T10:00:00-00:00`,
  );
  expect(of("references")).toEqual([undefined, names[0], `${names[0]} ${names[1]}`]);
});

test("a withdrawal cancels without declaring safety", async () => {
  const { admin, capMessages } = await setUp();
  await updateAlert(admin, await sendAlert(admin), { text: "A mistake.", withdrawn: true });
  const [, withdrawal] = await capMessages();
  expect(field(withdrawal, "msgType")).toBe("Cancel");
  expect(withdrawal).not.toMatch(/AllClear|Leave now/);
});

test("a name that is edited out of an alert leaves its earlier messages too", async () => {
  const { admin, capMessages } = await setUp();
  const alert = await sendAlert(admin, { title: "Missing: Sample Child" });
  await updateAlert(admin, alert, { text: "Found safe.", allClear: true });
  setClock("2027-01-10T10:05:00Z");
  await admin.patch(`/admin/posts/${alert.id}`, { title: "Missing child" });
  expect((await capMessages()).map((xml) => field(xml, "event"))).toEqual([
    "Missing child",
    "Missing child",
  ]);
});

test("markup and control characters cannot break the XML", async () => {
  const { admin, guest, capMessages } = await setUp();
  const text = "</info>]]>&amp;\u0001\u001b\uffff ᐊᐱᐦ 🔥";
  await sendAlert(admin, { title: text, body: text, alert: { instructions: text, area: text } });
  const [message] = await capMessages();
  const written = "&lt;/info&gt;]]&gt;&amp;amp;    ᐊᐱᐦ 🔥";
  expect(field(message, "instruction")).toBe(written);
  expect(await guest.get("/public/alerts.atom")).toContain(written);
});

test("the calendar holds timed events in UTC and all-day ones by the Nation's dates", async () => {
  const { publishEvent, guest } = await setUp();
  await publishEvent({
    title: "Feast; all, welcome",
    location: "Hall\u0007",
    body: "END:VEVENT\r\nBEGIN:VEVENT",
  });
  await publishEvent({
    allDay: true,
    eventStart: "2027-08-02T03:00:00Z",
    eventEnd: "2027-08-03T03:00:00Z",
  });
  const calendar = lines(await guest.get("/public/events.ics"));

  expect(calendar.filter((line) => line === "BEGIN:VEVENT")).toHaveLength(2);
  expect(calendar).toEqual(
    expect.arrayContaining([
      "DTSTART:20270710T220000Z",
      "DTEND:20270710T230000Z",
      "SUMMARY:Feast\\; all\\, welcome",
      "LOCATION:Hall ",
      "DTSTART;VALUE=DATE:20270801",
      "DTEND;VALUE=DATE:20270803",
    ]),
  );
});

test("the calendar gains a scheduled event at its time, and loses a restricted one at once", async () => {
  const { publishEvent, guest, edit } = await setUp();
  const summaries = async () =>
    lines(await guest.get("/public/events.ics")).filter((line) => line.startsWith("SUMMARY"));
  const feast = await publishEvent({ title: "Feast", publishAt: "2027-01-10T10:05:00Z" });
  expect(await summaries()).toEqual([]);
  setClock("2027-01-10T10:05:00Z");
  expect(await summaries()).toEqual(["SUMMARY:Feast"]);
  await edit(feast, { audienceGroupIds: [STAFF] });
  expect(await summaries()).toEqual([]);
});

test("an event's file keeps its UID and raises its SEQUENCE at each edit, even within one second", async () => {
  const { publishEvent, admin } = await setUp();
  const { id } = await publishEvent({ audienceGroupIds: [STAFF] });
  const sequences = [];
  for (const change of [{}, { eventStart: "2027-07-11T22:00:00Z" }, { cancelled: true }]) {
    await admin.patch(`/admin/posts/${id}`, change);
    const file = await admin.get(`/posts/${id}/event.ics`);
    expect(lines(file)).toContain(`UID:${id}`);
    expect(file.includes("STATUS:CANCELLED")).toBe("cancelled" in change);
    sequences.push(Number(/SEQUENCE:(\d+)/.exec(file)[1]));
  }
  expect(sequences[1]).toBeGreaterThan(sequences[0]);
  expect(sequences[2]).toBeGreaterThan(sequences[1]);
  const news = await admin.publish();
  expect((await admin.send("GET", `/posts/${news.id}/event.ics`)).status).toBe(404);
});
