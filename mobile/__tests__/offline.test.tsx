import AsyncStorage from "@react-native-async-storage/async-storage";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import fc from "fast-check";
import { http } from "../src/api/http";
import { refreshPosts } from "../src/api/posts";
import { beginSession, expireSession } from "../src/store/account";
import { queueErrand, useOutbox } from "../src/store/outbox";
import {
  openApp,
  press,
  reopenApp,
  screen,
  setSignal,
  startStandIn,
  type,
  waitFor,
} from "./support/app";

async function readerOf(...posts) {
  const standIn = await startStandIn();
  const admin = await standIn.join({ role: "admin" });
  const published = [];
  for (const post of posts) published.push(await admin.publish(post));
  const reader = await standIn.join({ role: "staff" });
  await openApp({ as: reader });
  await screen.findByText(posts[0].title);
  await waitFor(() => expect(AsyncStorage.dump()).toContain("favourites"));
  return { standIn, admin, reader, published };
}

test("a cold start with no signal has the feed, search, unopened posts and waiting likes", async () => {
  const { standIn, reader, published } = await readerOf(
    { title: "Stó:lō night", body: "Bring **a dish**" },
    { title: "Road work" },
  );
  await setSignal(standIn, false);
  await press("Like: Stó:lō night");
  await reopenApp();
  expect(await screen.findByText(/last checked today/)).toBeOnTheScreen();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
  await press("Search");
  await type("Search posts", "stolo");
  await screen.findByText("Searching only the posts saved on this phone.");
  expect(screen.queryByText("Road work")).toBeNull();
  await press(/^Stó:lō night/, "link");
  expect(await screen.findByText("a dish")).toBeOnTheScreen();
  await setSignal(standIn, true);
  await waitFor(async () =>
    expect((await reader.get("/likes/ids")).ids).toEqual([published[0].id]),
  );
  expect(screen.queryByText("Offline")).toBeNull();
});

test.each(["portal", "timeout"])(
  "a %s in the server's place is Offline, over the cached feed",
  async (kind) => {
    const { standIn } = await readerOf({ title: "Feast" });
    await standIn.fail({ kind });
    await reopenApp();
    expect(screen.getByText("Feast")).toBeOnTheScreen();
    expect(await screen.findByText("Offline", {}, { timeout: 40_000 })).toBeOnTheScreen();
  },
);

test("a post that the reader may no longer see leaves every cached view", async () => {
  const { admin, reader } = await readerOf({
    title: "Payroll",
    category: "job",
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  await admin.patch(`/admin/users/${reader.user.id}`, { role: "member" });
  await refreshPosts();
  await waitFor(() => expect(AsyncStorage.dump()).not.toContain("Payroll"));
});

test("five calls that get 401 at once share one refresh", async () => {
  const { standIn, reader } = await readerOf({ title: "Feast" });
  await standIn.fail({ kind: 401, path: "/tickets", times: 5 });
  const replies = await Promise.all(Array.from({ length: 5 }, () => http.get("/tickets")));
  expect(replies.map(({ items }) => items)).toEqual([[], [], [], [], []]);
  expect((await standIn.calls()).filter((call) => call === "POST /auth/refresh")).toHaveLength(1);
  expect(AsyncStorage.dump()).toContain(reader.user.id);
});

test("a refused refresh returns to Sign-in and clears the cache", async () => {
  const { standIn } = await readerOf({
    title: "Payroll",
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  await standIn.fail({ kind: 401, path: "/me" }, { kind: 401, path: "/auth/refresh" });
  await expect(http.get("/me")).rejects.toThrow();
  expect(await screen.findByRole("button", { name: "Continue as guest" })).toBeOnTheScreen();
  expect(AsyncStorage.dump()).not.toContain("Payroll");
});

test("through kills, lost replies and changes of account, the server ends with what each last meant", async () => {
  const { standIn, reader, published } = await readerOf({ title: "One" }, { title: "Two" });
  const accounts = [reader, await standIn.join()];
  const meant = [new Set(), new Set()];
  let present = 0;
  async function change() {
    await expireSession();
    present = 1 - present;
    await beginSession(accounts[present].session, true);
  }
  const steps = {
    kill: reopenApp,
    change,
    loseReplies: () =>
      standIn.fail({ kind: "lostReply", method: "PUT" }, { kind: "lostReply", method: "DELETE" }),
    recover: () => setSignal(standIn, true),
  };
  const like = fc.record({
    postId: fc.constantFrom(...published.map(({ id }) => id)),
    liked: fc.boolean(),
  });
  for (const step of fc.sample(fc.oneof(like, fc.constantFrom(...Object.keys(steps))), {
    seed: 7,
    numRuns: 30,
  })) {
    if (typeof step === "string") await steps[step]();
    else {
      meant[present][step.liked ? "add" : "delete"](step.postId);
      await queueErrand({ kind: "like", ...step });
    }
  }
  await steps.recover();
  for (let turn = 0; turn < accounts.length; turn++) {
    await waitFor(() => expect(useOutbox.getState().errands).toEqual([]));
    expect(new Set((await accounts[present].get("/likes/ids")).ids)).toEqual(meant[present]);
    await change();
  }
});
