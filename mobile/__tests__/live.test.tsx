import { act } from "@testing-library/react-native";
import { BUILT_IN_GROUPS, SECOND } from "@tribal-news/contract";
import { serverCache } from "../src/api/serverCache";
import { useSession } from "../src/store/session";
import { findButton, openApp, pause, press, screen, startOffice, waitFor } from "./support/app";

let standIn, admin, member;

beforeEach(async () => {
  ({ standIn, admin } = await startOffice());
  member = await standIn.join();
  await admin.publish({ title: "Hall reopens" });
});

const advise = (title, fields) =>
  admin.publish({
    title,
    kind: "alert",
    alert: { severity: "advisory", instructions: "Take care." },
    ...fields,
  });

/** Resolves to every call so far, once the app has made none for longer than it ever delays one. */
async function quietCalls() {
  const before = await standIn.calls();
  await pause(1.5 * SECOND);
  const after = await standIn.calls();
  return after.length === before.length && !serverCache.isFetching() ? after : quietCalls();
}

async function openFeed() {
  await openApp({ as: member });
  await screen.findByText("Hall reopens");
  return quietCalls();
}

test("an alert or its update costs an open app the alerts and the Inbox, and nothing more", async () => {
  const advisory = await advise("Boil water");
  await openFeed();
  await press("Advisory: Boil water");
  const { length } = await quietCalls();
  await admin.post(`/admin/posts/${advisory.id}/alert-updates`, { text: "Water is at the hall." });
  await screen.findByText("Water is at the hall.");
  const calls = (await quietCalls()).slice(length).filter((call) => !call.includes("/admin/"));
  expect(new Set(calls)).toEqual(new Set(["GET /alerts", "GET /notifications"]));
});

test("what was sent while the stream was down shows once it is back", async () => {
  await standIn.fail({ kind: 500, path: "/live" });
  await openApp({ as: member });
  await screen.findByText("Hall reopens");
  await advise("Boil water");
  await admin.publish({ title: "Bingo tonight", notify: true });
  await standIn.recover();
  const afterLongestRetry = { timeout: 70 * SECOND };
  await screen.findByRole("button", { name: "Advisory: Boil water" }, afterLongestRetry);
  await screen.findByText("Bingo tonight");
  await screen.findByRole("tab", { name: "Inbox, 2 unread" });
});

test("a stream refused for an old token is opened with a new one, and nobody is signed out", async () => {
  await standIn.fail({ kind: 401, path: "/live", times: 1 });
  const calls = await openFeed();
  expect(calls.filter((call) => /\/live|\/auth/.test(call))).toEqual([
    "GET /live",
    "POST /auth/refresh",
    "GET /live",
  ]);
  await advise("Boil water");
  await findButton("Advisory: Boil water");
  expect(useSession.getState().session.user.id).toBe(member.user.id);
});

test("alerts follow a change of groups with no restart", async () => {
  const audienceGroupIds = [BUILT_IN_GROUPS.band];
  const regroup = (groupIds) => admin.patch(`/admin/users/${member.user.id}`, { groupIds });
  await advise("Hatchery shut", { audienceGroupIds });
  await openFeed();
  expect(screen.queryByText(/Hatchery/)).not.toBeOnTheScreen();
  await regroup(audienceGroupIds);
  await findButton("Advisory: Hatchery shut");
  await advise("Dock shut", { audienceGroupIds });
  await findButton("Advisory: Dock shut");
  await regroup([]);
  await waitFor(() => expect(screen.queryAllByText(/ shut/).length).toBe(0));
});

test("an alert that the feed hears of first reaches the strip", async () => {
  await standIn.fail({ kind: "timeout", path: "/live" });
  await openFeed();
  await advise("Boil water");
  await act(() => serverCache.invalidateQueries({ queryKey: ["feed"] }));
  await findButton("Advisory: Boil water");
});
