import { act } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { printAsync } from "expo-print";
import { AccessibilityInfo, Linking, Share } from "react-native";
import { refreshPosts } from "../src/api/posts";
import {
  findButton,
  goTo,
  openApp,
  pause,
  press,
  pressWhenReady,
  reopenApp,
  screen,
  sees,
  setSignal,
  startOffice,
  takeover,
  waitFor,
} from "./support/app";

const check = async () => {
  await act(refreshPosts);
  await pause(50);
};

// For the app alone: the band office can still send.
const NO_SIGNAL = { kind: "portal", method: "GET" };

async function bandOffice() {
  jest.clearAllMocks();
  const { standIn, admin } = await startOffice();
  const send = (title, alert, fields) =>
    admin.publish({
      title,
      category: "news",
      kind: "alert",
      alert: { instructions: "Be ready to leave.", ...alert },
      ...fields,
    });
  const update = ({ id }, changes) => admin.post(`/admin/posts/${id}/alert-updates`, changes);
  return { standIn, admin, send, update };
}

test("Sign-in names each alert's standing, ended ones last, and none takes over at start", async () => {
  const { send, update } = await bandOffice();
  await send("Leave North Road", { severity: "emergency" });
  await send("Boil water", { severity: "advisory" });
  const mistake = await send("Flood", { severity: "emergency" });
  await update(mistake, { text: "Wrong community.", withdrawn: true });
  await openApp();
  await findButton(/^Emergency: Leave North Road/);
  const bands = screen.getAllByRole("button", { name: /^(Emergency|Advisory|Withdrawn): / });
  expect(bands).toHaveLength(3);
  expect(bands[1]).toHaveAccessibleName("Advisory: Boil water");
  expect(bands[2]).toHaveAccessibleName("Withdrawn: Flood");
  expect(takeover()).toBeNull();

  await press("Withdrawn: Flood");
  await sees("This alert was sent in error and has been withdrawn.");
  expect(screen.queryByText("Be ready to leave.")).not.toBeOnTheScreen();
});

test("a warning raised to emergency takes over once, with a buzz and an announcement", async () => {
  const { send, update } = await bandOffice();
  const fire = await send("Wildfire", { severity: "warning" });
  await openApp({ as: "guest" });
  await findButton(/^Warning: Wildfire/);
  await goTo("Register");
  await update(fire, {
    text: "Buses are leaving.",
    severity: "emergency",
    instructions: "Leave now.",
  });
  await check();
  await sees("Leave now.");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Emergency alert. Wildfire. Leave now.",
  );

  await pressWhenReady("See the full alert");
  await sees(/raised to Emergency$/);
  await update(fire, { text: "The last bus is at 9." });
  await check();
  await sees("The last bus is at 9.");
  expect(takeover()).toBeNull();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test("a takeover leaves when its alert ends, and waits until the alert editor is left", async () => {
  const { admin, send, update } = await bandOffice();
  await send("Boil water", { severity: "advisory" });
  await openApp({ as: admin });
  await findButton("Advisory: Boil water");
  const fire = await send("Wildfire", { severity: "emergency" });
  await check();
  await findButton("I have read this");
  await update(fire, { text: "The fire is out.", allClear: true });
  await check();
  await findButton("All clear: Wildfire");
  expect(takeover()).toBeNull();

  await goTo("AlertEditor");
  await press(/^Power outage/);
  await send("Flood", { severity: "emergency" });
  await check();
  expect(takeover()).toBeNull();
  await findButton("Update “Flood”");
  await press("Back");
  await pressWhenReady("I have read this");
  await findButton(/^Emergency: Flood/);
});

test("an emergency takes over when the app was started with no signal, and again if raised anew", async () => {
  const { standIn, send, update } = await bandOffice();
  await send("Boil water", { severity: "advisory" });
  await openApp({ as: "guest" });
  await findButton("Advisory: Boil water");
  await standIn.fail(NO_SIGNAL);
  await reopenApp();
  await goTo("Register");
  const fire = await send("Wildfire", { severity: "emergency" });
  await setSignal(standIn, true);
  await pressWhenReady("I have read this");

  await standIn.fail(NO_SIGNAL);
  await update(fire, { text: "It slowed.", severity: "warning", instructions: "Be ready." });
  await update(fire, { text: "It turned.", severity: "emergency", instructions: "Leave now." });
  await setSignal(standIn, true);
  await check();
  await sees("It turned.");
  expect(takeover()).not.toBeNull();
});

test("a warning that expires while the phone is offline stays up as not confirmed", async () => {
  const { standIn, send } = await bandOffice();
  await send("Boil water", { severity: "advisory" });
  await openApp({ as: "guest" });
  await findButton("Advisory: Boil water");
  const expiry = Date.now() + 5000;
  await send("Road closed", { severity: "warning", expiresAt: new Date(expiry).toISOString() });
  await check();
  await findButton(/^Warning: Road closed/);
  await setSignal(standIn, false);
  await pause(expiry - Date.now() + 50);
  await reopenApp();
  await findButton(/^Warning: Road closed.*Was due to end .*\d:\d\d.*; not confirmed$/);
  expect(screen.getAllByText(/Road closed/)).toHaveLength(1);

  await standIn.runJobs();
  await setSignal(standIn, true);
  await findButton("Expired: Road closed");
  expect(screen.queryByText(/not confirmed/)).not.toBeOnTheScreen();
});

test("an alert prints as text, calls the band office, and is shared only when public", async () => {
  const { admin, send } = await bandOffice();
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const dial = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await admin.put("/admin/community", {
    name: "Sample Nation",
    timeZone: "America/Vancouver",
    phone: "(250) 555-0100 ext. 2",
  });
  const open = await send("Ice <b>& wind", { severity: "warning" });
  const closed = await send(
    "Office shut",
    { severity: "advisory" },
    { audienceGroupIds: admin.user.groupIds },
  );
  await openApp({ as: admin });
  await press(/^Warning: Ice/);
  await press("Print alert");
  expect(printAsync.mock.lastCall[0].html).toContain("<h1>WARNING: Ice &lt;b&gt;&amp; wind</h1>");
  await press("Call the band office");
  expect(dial).toHaveBeenCalledWith("tel:2505550100");
  await press("Share alert");
  expect(share.mock.lastCall[0].message).toContain(`/public/posts/${open.id}`);

  await goTo("PostDetail", { id: closed.id });
  await sees("ADVISORY · IN EFFECT");
  await waitFor(() =>
    expect(screen.queryByRole("button", { name: "Share alert" })).not.toBeOnTheScreen(),
  );
});
