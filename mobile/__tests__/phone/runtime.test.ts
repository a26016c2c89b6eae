import { waitFor } from "@testing-library/react-native";
import { startOffice } from "../support/standIn";

/** Swaps Node's globals for the fewer and plainer ones that React Native gives a phone. */
function takePhoneGlobals() {
  const events = "react-native/src/private/webapis/dom/events";
  const { AbortController, AbortSignal } = require("abort-controller/dist/abort-controller");
  Object.assign(globalThis, {
    AbortController,
    AbortSignal,
    Event: require(`${events}/Event`).default,
    EventTarget: require(`${events}/EventTarget`).default,
  });
  delete globalThis.MessageEvent;
}

test("a live event arrives through React Native's own events, which have no MessageEvent", async () => {
  const { admin } = await startOffice();
  takePhoneGlobals();
  const heard = [];
  const stream = require("../../src/api/live").openLiveStream(({ type }) => heard.push(type));
  try {
    await waitFor(() => expect(stream.isFlowing()).toBe(true));
    await admin.publish({ title: "Hall reopens" });
    await waitFor(() => expect(heard).toContain("post"));
  } finally {
    stream.close();
  }
});
