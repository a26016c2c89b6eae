import { Buffer } from "node:buffer";
import * as Sentry from "@sentry/react-native";
import { act } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { http } from "../../src/api/http";
import { reportCrash } from "../../src/device/crashReports";
import { signOut } from "../../src/store/account";
import { NAME, officeWith } from "../forms/office";
import { press, screen, type, waitFor } from "../support/app";

// Sentry's own JavaScript runs over a stand-in for its native half, which is what sends reports.
jest.mock("@sentry/react-native", () => {
  const answers = {
    initNativeSdk: true,
    captureEnvelope: true,
    fetchNativeRelease: { id: "org.example.communitynews", version: "0.1.0", build: "1" },
    fetchNativeDeviceContexts: {
      contexts: { device: { model: "Old phone" } },
      breadcrumbs: [{ category: "http", data: { url: "https://example.org/feed?q=funeral" } }],
    },
  };
  const calls = {};
  require("react-native").NativeModules.RNSentry = new Proxy(calls, {
    get: (_, name) => (calls[name] ??= jest.fn(async () => answers[name] ?? null)),
  });
  return jest.requireActual("@sentry/react-native");
});

const native = NativeModules.RNSentry;
const sent = () =>
  native.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, "base64").toString());

async function crashWith(error) {
  const before = sent().length;
  reportCrash(error);
  await waitFor(() => expect(sent()).toHaveLength(before + 1));
  return JSON.parse(sent().at(-1).trim().split("\n").at(-1));
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = "http://key@127.0.0.1:9/1";
  jest.clearAllMocks();
});
afterEach(() => Sentry.close());

test("a report names the account by its id, and holds nothing that was typed or fetched", async () => {
  const { fill, member } = await officeWith();
  await fill();
  await type(NAME.label, "Private answer");
  await http.get("/feed", { q: "funeral" });
  Sentry.addBreadcrumb({ message: "Private answer" });

  const { user, accessToken, refreshToken } = member.session;
  const cause = new SyntaxError(`Cannot read ${accessToken}`);
  const report = await crashWith(new TypeError("Bad value: Private answer", { cause }));
  expect(report.user).toEqual({ id: user.id });
  expect(report.contexts.device.model).toBe("Old phone");
  const error = report.exception.values.find(({ type }) => type === "TypeError");
  expect(error.stacktrace.frames.length).toBeGreaterThan(0);
  await crashWith({ answers: { name: "Private answer" }, refreshToken });
  await crashWith("Jacket order");

  const told = JSON.stringify([sent(), Object.values(native).map(({ mock }) => mock.calls)]);
  const secrets = ["Private answer", "funeral", "Jacket", user.name, user.email];
  for (const secret of [...secrets, accessToken, refreshToken]) expect(told).not.toContain(secret);
  expect(native.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, enableAutoSessionTracking: false }),
  );

  await act(signOut);
  expect((await crashWith(new Error("After signing out"))).user?.id).toBeUndefined();
});

test("the app carries on when a report cannot be sent", async () => {
  const { fill, onServer } = await officeWith();
  await fill();
  native.captureEnvelope.mockRejectedValueOnce(new Error("Unreachable"));
  await crashWith(new Error("Unheard"));
  await type(NAME.label, "Wren");
  await press("Submit");
  await waitFor(async () => expect((await onServer()).submission).not.toBeNull());
  expect(screen.queryByText(/went wrong/)).not.toBeOnTheScreen();
});
