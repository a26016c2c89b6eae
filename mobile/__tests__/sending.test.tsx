import { setStringAsync } from "expo-clipboard";
import { goTo, openApp, press, reopenApp, screen, startStandIn, type } from "./support/app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const sees = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

async function openConsole(prepare = async () => {}) {
  const standIn = await startStandIn();
  const admin = await standIn.join({ role: "admin" });
  const prepared = await prepare(admin, standIn);
  await openApp({ as: admin });
  await goTo("Console");
  const sent = async () => (await admin.get("/admin/alerts")).items;
  return { standIn, admin, prepared, sent };
}

async function manageWarning() {
  const office = await openConsole((admin) =>
    admin.post("/admin/posts", {
      category: "news",
      kind: "alert",
      status: "published",
      title: "Wildfire",
      body: "",
      audienceGroupIds: [],
      alert: { severity: "warning", instructions: "Be ready.", area: "Lake Road" },
    }),
  );
  await press("Alerts");
  await press(/^Wildfire, Warning, Everyone/);
  return office;
}

async function sendWithLostReply() {
  const office = await openConsole();
  await press("Send an alert");
  await press(/^Road closure/);
  await type("Area (optional)", "Lake Road");
  await press("Review and send");
  await office.standIn.fail({ kind: "lostReply", method: "POST", path: "/admin/posts", times: 1 });
  await press("Send alert now");
  await sees(/^Not sent: the server has not confirmed/);
  await reopenApp();
  await goTo("AlertEditor");
  await screen.findByDisplayValue("Lake Road");
  return office;
}

test("an alert goes from the console to everyone in four taps, and can be copied", async () => {
  const { sent } = await openConsole();
  await press("Send an alert");
  await press(/^Boil water advisory/);
  await sees(/every 15 minutes at best/);
  await press("Review and send");
  expect(await sent()).toEqual([]);
  await press("Send alert now");
  await sees("Addressed to 1 account");
  expect(await sent()).toMatchObject([{ audienceGroupIds: [], alert: { severity: "advisory" } }]);
  await press("Copy text");
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^ADVISORY: Boil water/));
  await goTo("AlertEditor");
  await sees("What is happening?");
});

test("a narrower audience says who is left out, and no group never means everyone", async () => {
  await openConsole((_admin, standIn) => standIn.join());
  await press("Send an alert");
  await press(/^Power outage/);
  await press("Chosen groups", "radio");
  await press("Review and send");
  await sees("Choose who will see this.");
  await press("Staff", "checkbox");
  await sees(/Goes only to Staff\. It reaches .* Left out: 1 account and all guests/);
});

test("a retry after a lost reply and a restart sends nothing twice", async () => {
  const { sent } = await sendWithLostReply();
  await press("Review and send");
  await press("Send alert now");
  await sees("Manage alert");
  expect(await sent()).toHaveLength(1);
});

test("an alert reworded after a lost reply goes out again only when asked", async () => {
  const { sent } = await sendWithLostReply();
  await type("Title", "Bridge closed");
  await press("Review and send");
  await press("Send alert now");
  await sees(/An earlier version of this did go out/);
  expect(await sent()).toHaveLength(1);
  await press("Send this as well");
  await sees("Manage alert");
  expect(await sent()).toHaveLength(2);
});

test("a change of severity asks what to do again", async () => {
  const { sent } = await manageWarning();
  await press("Send an update");
  await type("What has changed", "The fire has slowed.");
  await press(/^Advisory/, "radio");
  await press("Review and send");
  await sees("Say what people should do.");
  await type("What to do", "Keep windows shut.");
  await press("Review and send");
  await press("Send update now");
  await sees("Update sent");
  expect((await sent())[0].alert).toMatchObject({
    severity: "advisory",
    instructions: "Keep windows shut.",
    area: "Lake Road",
  });
});

test.each([
  ["allClear", "Give the all-clear", "Send all-clear now"],
  ["withdrawn", "Withdraw: sent in error", "Withdraw it now"],
])("an alert ends as %s", async (ending, open, confirm) => {
  const { sent } = await manageWarning();
  await press(open);
  await press(confirm);
  await sees(/^Ended today/);
  expect((await sent())[0].alert.ending).toBe(ending);
  expect(screen.queryByRole("button", { name: "Send an update" })).toBeNull();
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
  await sees("Choose the person.");
  await press(/^Choose a person/);
  await press(/^Wren Sampleton/);
  await press("Review and send");
  await press("Send notice now");
  await sees("Notice sent");
  expect((await wren.get("/notifications")).items).toMatchObject([{ title: "Your card is ready" }]);
  expect((await other.get("/notifications")).items).toEqual([]);
});

test("starting again drops the old words, and an evacuation order goes as an emergency", async () => {
  const { sent } = await openConsole();
  await press("Send an alert");
  await press(/^Road closure/);
  await type("Area (optional)", "Lake Road");
  await press("Start again");
  await press("Delete it");
  await press(/^Evacuation order/);
  await press("Review and send");
  await press("Send alert now");
  await sees("Manage alert");
  expect(await sent()).toMatchObject([{ alert: { severity: "emergency", area: null } }]);
});
