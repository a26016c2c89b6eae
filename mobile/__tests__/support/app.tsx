import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { App } from "../../App";
import { writeVault } from "../../src/device/vault";
import { navigator } from "../../src/navigations/routes";
import { continueAsGuest } from "../../src/store/account";

export { screen, waitFor, within } from "@testing-library/react-native";
export { PASSWORD, startOffice, startStandIn } from "./standIn";

/** Mounts the whole app: signed in `as` one of the stand-in's clients, as "guest", or as it was left. */
export async function openApp({ as } = {}) {
  if (as === "guest") await continueAsGuest();
  else if (as) await writeVault(as.session);
  render(<App />);
  await screen.findAllByRole("heading");
}

/** Lets timers, storage and replies run for a while. */
export const pause = (millis) => act(() => new Promise((resolve) => setTimeout(resolve, millis)));

/** Closes the app and starts it again from what it stored on the phone. */
export async function reopenApp() {
  screen.unmount();
  await pause(0);
  await openApp();
}

export const goTo = (name, params) => act(async () => navigator.navigate(name, params));

export const sees = async (words) => expect(await screen.findByText(words)).toBeOnTheScreen();

export const findButton = (name) => screen.findByRole("button", { name });

/** The button that dismisses an emergency, or null while none covers the screen. */
export const takeover = () => screen.queryByRole("button", { name: "I have read this" });

export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** In the bottom bar, since the Feed has a "Forms" tab of its own. */
export async function openTab(name) {
  const bar = within(await screen.findByLabelText("Main"));
  const tab = bar.getByRole("tab", { name: new RegExp(`^${name}`) });
  await act(async () => void fireEvent.press(tab));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** Takes the phone off the network, or puts it back. */
export async function setSignal(standIn, hasSignal) {
  await (hasSignal ? standIn.recover() : standIn.fail({ kind: "cut" }));
  await act(async () => NetInfo.setConnected(hasSignal));
}

/** For a `GuardedButton`, which takes no press in its first moment. */
export async function pressWhenReady(name) {
  await screen.findByRole("button", { name, disabled: false });
  await press(name);
}
