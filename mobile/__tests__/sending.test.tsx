import { DAY } from "@tribal-news/contract";
import { setStringAsync } from "expo-clipboard";
import {
  findButton,
  goTo,
  openApp,
  press,
  pressWhenReady,
  reopenApp,
  screen,
  setSignal,
  startOffice,
  takeover,
  type,
  waitFor,
} from "./support/app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const seesAny = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

async function openConsole(prepare = async () => {}) {
  const { standIn, admin } = await startOffice();
  const prepared = await prepare(admin, standIn);
  await openApp({ as: admin });
  await goTo("Console");
  const sent = async () => (await admin.get("/admin/alerts")).items;
  return { standIn, admin, prepared, sent };
}

async function manageWarning(title = "Wildfire") {
  const office = await openConsole((admin) =>
    admin.post("/admin/posts", {
      category: "news",
      kind: "alert",
      status: "published",
      title,
      body: "",
      audienceGroupIds: [],
      alert: { severity: "warning", instructions: "Be ready.", area: "Lake Road" },
    }),
  );
  await press("Alerts");
  await press(new RegExp(`^${title}, Warning, Everyone`));
  return office;
}

const LOST_REPLY = { kind: "lostReply", method: "POST", path: "/admin/posts", times: 1 };
const NO_RECEIPTS = { kind: 500, path: "/admin/receipts" };

async function sendWithLostReply() {
  const office = await openConsole();
  await press("Send an alert");
  await press(/^Road closure/);
  await type("Closed road", "Lake Road");
  await press("Review and send");
  await office.standIn.fail(LOST_REPLY, NO_RECEIPTS);
  await pressWhenReady("Send alert now");
  await seesAny(/^Not sent: the server has not confirmed/);
  return office;
}

async function returnToEditor() {
  await reopenApp();
  await goTo("AlertEditor");
  await screen.findByDisplayValue("Lake Road");
}

test("an alert goes from the console to everyone in four taps, and can be copied", async () => {
  const { sent } = await openConsole();
  await press("Send an alert");
  await press(/^Boil water advisory/);
  await seesAny(/every 15 minutes at best/);
  await press("Review and send");
  expect(await sent()).toEqual([]);
  await pressWhenReady("Send alert now");
  await seesAny("Addressed to 1 account");
  expect(await sent()).toMatchObject([{ audienceGroupIds: [], alert: { severity: "advisory" } }]);
  await press("Copy text");
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^ADVISORY: Boil water/));
  await goTo("AlertEditor");
  await seesAny("What is happening?");
});

test("a narrower audience says who is left out, and no group never means everyone", async () => {
  await openConsole((_admin, standIn) => standIn.join());
  await press("Send an alert");
  await press(/^Power outage/);
  await press("Chosen groups", "radio");
  await press("Review and send");
  await seesAny("Choose who will see this.");
  await press("Staff", "checkbox");
  await seesAny(/Goes only to Staff\. It reaches .* Left out: 1 account and all guests/);
});

test("a retry after a lost reply and a restart sends nothing twice", async () => {
  const { sent } = await sendWithLostReply();
  await returnToEditor();
  await press("Review and send");
  await pressWhenReady("Send alert now");
  await seesAny("Manage alert");
  expect(await sent()).toHaveLength(1);
});

test("a retry days after a lost reply does not pass for a new alert", async () => {
  await sendWithLostReply();
  await returnToEditor();
  await press("Review and send");
  const { now } = Date;
  const later = jest.spyOn(Date, "now").mockImplementation(() => now() + 3 * DAY);
  try {
    await pressWhenReady("Send alert now");
    await seesAny(/^This alert went out/);
  } finally {
    later.mockRestore();
  }
});

test("an alert reworded after a lost reply goes out again only when asked", async () => {
  const { sent } = await sendWithLostReply();
  await returnToEditor();
  await type("Title", "Bridge closed");
  await press("Review and send");
  await pressWhenReady("Send alert now");
  await seesAny(/An earlier version of this did go out/);
  expect(await sent()).toHaveLength(1);
  await pressWhenReady("Send this as well");
  await seesAny("Manage alert");
  expect(await sent()).toHaveLength(2);
});

test("a change of severity asks what to do again", async () => {
  const { sent } = await manageWarning();
  await press("Send an update");
  await type("What has changed", "The fire has slowed.");
  await type("What to do", "Be ready. ");
  await press(/^Advisory/, "radio");
  await press("Review and send");
  await seesAny("Say what people should do.");
  await type("What to do", "Keep windows shut.");
  await press("Review and send");
  await pressWhenReady("Send update now");
  await seesAny("Update sent");
  expect((await sent())[0].alert).toMatchObject({
    severity: "advisory",
    instructions: "Keep windows shut.",
    area: "Lake Road",
  });
});

test.each([
  ["allClear", "Give the all-clear", "Send all-clear now"],
  ["withdrawn", "Withdraw: sent in error", "Withdraw it now"],
])("an alert ends as %s", async (ending, open, send) => {
  const { sent } = await manageWarning();
  await press(open);
  await pressWhenReady(send);
  await seesAny(/^Ended today/);
  expect((await sent())[0].alert.ending).toBe(ending);
  expect(screen.queryByRole("button", { name: "Send an update" })).not.toBeOnTheScreen();
});

test("a notice for one person needs that person, and reaches no one else", async () => {
  const { standIn, prepared: wren } = await openConsole((_admin, community) =>
    community.join({ name: "Wren Sampleton" }),
  );
  const other = await standIn.join();
  await press("Send a notice");
  await type("Title", "Your card is ready");
  await press("One person", "radio");
  await press("Review and send");
  await seesAny("Choose the person.");
  await press(/^Choose a person/);
  await press(/^Wren Sampleton/);
  await reopenApp();
  await goTo("Console");
  await press("Send a notice");
  await seesAny("Wren Sampleton");
  await press("Review and send");
  await seesAny(`Goes only to Wren Sampleton (${wren.user.email}).`);
  await pressWhenReady("Send notice now");
  await seesAny("Notice sent");
  expect((await wren.get("/notifications")).items).toMatchObject([{ title: "Your card is ready" }]);
  expect((await other.get("/notifications")).items).toEqual([]);
});

test("starting again drops the old words, and an evacuation order goes as an emergency", async () => {
  const { sent } = await openConsole();
  await press("Send an alert");
  await press(/^Road closure/);
  await type("Closed road", "Lake Road");
  await press("Start again");
  await press("Delete it");
  await press(/^Evacuation order/);
  await press("Review and send");
  await pressWhenReady("Send alert now");
  await seesAny("Manage alert");
  expect(await sent()).toMatchObject([{ alert: { severity: "emergency", area: null } }]);

  await goTo("Tabs");
  await findButton(/^Emergency: Evacuation order/);
  expect(takeover()).toBeNull();
});

test("once the server confirms an alert whose reply was lost, it shows as sent", async () => {
  const { standIn, sent } = await sendWithLostReply();
  await standIn.recover();
  await seesAny("Manage alert");
  expect(await sent()).toHaveLength(1);
});

test("a draft that did go out is not in the way of the next alert", async () => {
  const { standIn, sent } = await sendWithLostReply();
  await reopenApp();
  await standIn.recover();
  await goTo("AlertEditor");
  await seesAny("What you last tried to send did go out.");
  await seesAny("What is happening?");
  expect(await sent()).toHaveLength(1);
});

test("an alert that never reached the server does not go out when the signal returns", async () => {
  const { standIn, sent } = await openConsole();
  await press("Send an alert");
  await press(/^Power outage/);
  await press("Review and send");
  await setSignal(standIn, false);
  await pressWhenReady("Send alert now");
  await seesAny(/^Not sent: the server has not confirmed/);
  await setSignal(standIn, true);
  const receipts = async () => (await standIn.calls()).filter((call) => /receipts/.test(call));
  const { length } = await receipts();
  await waitFor(async () => expect((await receipts()).length).toBeGreaterThan(length));
  expect(await sent()).toEqual([]);
  await press("Try again");
  await seesAny("Manage alert");
});

test("a road closure needs its road, and a missing person a name", async () => {
  await openConsole();
  await press("Send an alert");
  for (const [start, complaint] of [
    [/^Road closure/, "Say which road is closed, and where."],
    [/^Missing person/, "Add the person's name to the title."],
  ]) {
    await press(start);
    await press("Review and send");
    expect(await screen.findByRole("alert", { name: complaint })).toBeOnTheScreen();
    expect(screen.queryByText("Send this alert?")).not.toBeOnTheScreen();
    await press("Start again");
  }
});

test("an order leads to the evacuation alert in effect, which is raised and never says to wait", async () => {
  const { sent } = await manageWarning("Evacuation alert: Lake Road");
  await goTo("AlertEditor");
  await press(/^Evacuation order/);
  await press("Update “Evacuation alert: Lake Road”");
  await press("Raise to an evacuation order");
  await press("Review and send");
  await pressWhenReady("Send update now");
  await seesAny("Update sent");
  expect(await sent()).toMatchObject([
    {
      title: "Evacuation order: Lake Road",
      alert: { severity: "emergency", instructions: expect.stringMatching(/^Leave the area now/) },
    },
  ]);

  await press("Send an update");
  await press(/^Warning/, "radio");
  await screen.findByDisplayValue("Evacuation alert: Lake Road");
  await press("Close");
  await goTo("Tabs");
  await findButton(/^Emergency: Evacuation order/);
  expect(takeover()).toBeNull();
});

test("an update is written with no signal, and sent by hand when there is one", async () => {
  const { standIn, prepared, sent } = await manageWarning();
  await setSignal(standIn, false);
  await reopenApp();
  await goTo("AlertControl", { id: prepared.id });
  await press("Send an update");
  await type("What has changed", "The wind has dropped.");
  await press("Review and send");
  await setSignal(standIn, true);
  await pressWhenReady("Send update now");
  await seesAny("Update sent");
  expect((await sent())[0].alert.updates).toMatchObject([{ text: "The wind has dropped." }]);
});
