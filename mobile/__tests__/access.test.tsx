import { act, fireEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Platform, ScrollView, View } from "react-native";
import { goTo, openApp, openTab, press, screen, startStandIn, type, waitFor } from "./support/app";

const [, setReducedMotion] = AccessibilityInfo.addEventListener.mock.calls.find(
  ([event]) => event === "reduceMotionChanged",
);
const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

async function openAs(role, screenName) {
  const standIn = await startStandIn();
  await openApp({ as: await standIn.join({ role }) });
  await (screenName ? goTo(screenName) : openTab("Me"));
}

test("an error is a live region on Android and is announced on iOS, and a toast on both", async () => {
  await openAs("member", "NewTicket");
  await type("Message", "Since Monday");
  await press("Send ticket");
  const error = await screen.findByRole("alert");
  expect(error).toHaveProp("aria-live", "polite");
  expect(spoken()).toEqual(Platform.OS === "ios" ? [`Subject: ${error.props.children}`] : []);

  await type("Subject", "No sound");
  await press("Send ticket");
  await waitFor(() => expect(spoken().at(-1)).toMatch(/^Ticket sent/));
});

test("a failed submit scrolls to the first field with an error", async () => {
  await openAs("member", "NewTicket");
  await type("Subject", "No sound");
  View.prototype.measureLayout.mockImplementationOnce((_page, found) => found(0, 900, 350, 200));
  await press("Send ticket");
  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 888, animated: false }),
  );
});

test("a tap outside a sheet puts the keyboard away and keeps what was typed", async () => {
  await openAs("member");
  await press("Edit name");
  await type("Name", "Wren");
  const outside = () => screen.UNSAFE_getAllByProps({ "aria-hidden": true, focusable: false })[0];
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const isVisible = jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  fireEvent.press(outside());
  isVisible.mockRestore();
  expect(dismiss).toHaveBeenCalled();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Wren");
  fireEvent.press(outside());
  expect(screen.queryByLabelText("Name")).not.toBeOnTheScreen();
});

test("a sheet steps aside for a screen that opens over it, and comes back as it was", async () => {
  await openAs("member");
  await press("Edit name");
  await type("Name", "Wren");
  await goTo("Support");
  await screen.findByText("No tickets yet");
  expect(screen.queryByLabelText("Name", { includeHiddenElements: true })).not.toBeOnTheScreen();
  await press("Back");
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Wren");
});

test("screens stop sliding once the phone asks for less motion", async () => {
  await openAs("member", "Support");
  const sliding = () => screen.UNSAFE_queryAllByProps({ stackAnimation: "default" });
  expect(sliding()).not.toEqual([]);
  act(() => setReducedMotion(true));
  expect(sliding()).toEqual([]);
  act(() => setReducedMotion(false));
});

test("a support agent goes from Me straight to the tickets", async () => {
  await openAs("support");
  await press(/^Tickets/);
  expect(await screen.findByText("No tickets here")).toBeOnTheScreen();
});
