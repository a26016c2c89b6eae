import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import {
  openApp,
  openTab,
  PASSWORD,
  press,
  screen,
  startOffice,
  startStandIn,
  type,
  waitFor,
} from "./support/app";

const titles = () =>
  screen.queryAllByRole("link").map((card) => card.props.accessibilityLabel.split(".")[0]);
const expectTitles = (expected) => waitFor(() => expect(titles()).toEqual(expected));
const nextWeek = new Date(Date.now() + 7 * 86_400_000).toISOString();

test("acceptance check 1: an empty feed says so, after continuing as a guest", async () => {
  await startStandIn();
  await openApp();
  await press("Continue as guest");
  expect(await screen.findByText("No posts yet")).toBeOnTheScreen();
});

test("acceptance check 2: the pinned post comes first", async () => {
  const { standIn, admin } = await startOffice();
  await admin.publish({ title: "A", pinned: true });
  await admin.publish({ title: "B" });
  await openApp({ as: await standIn.join() });
  await expectTitles(["A", "B"]);
});

test.each([
  ["member", ["Open house"]],
  ["staff", ["Payroll", "Open house"]],
])("acceptance check 3: what a %s sees of a Staff post", async (role, expected) => {
  const { standIn, admin } = await startOffice();
  await admin.publish({ title: "Open house" });
  await admin.publish({ title: "Payroll", audienceGroupIds: [BUILT_IN_GROUPS.staff] });
  await openApp({ as: await standIn.join({ role }) });
  await expectTitles(expected);
});

test("acceptance check 4: the Events chip lists only events", async () => {
  const { admin } = await startOffice();
  await admin.publish({ title: "Feast", category: "event", eventStart: nextWeek });
  await admin.publish({ title: "Nurse", category: "job" });
  await openApp({ as: "guest" });
  await expectTitles(["Nurse", "Feast"]);
  await press("Events", "tab");
  await expectTitles(["Feast"]);
});

test("acceptance check 5: a like is kept in Favourites until it is taken back", async () => {
  const { standIn, admin } = await startOffice();
  await admin.publish({ title: "Feast" });
  await openApp({ as: await standIn.join() });
  await press("Like: Feast");
  await openTab("Favourites");
  await expectTitles(["Feast"]);
  await press("Liked, tap to remove: Feast");
  expect(await screen.findByText("Like posts to keep them here.")).toBeOnTheScreen();
});

test("a guest signs in and the like completes", async () => {
  const { standIn, admin } = await startOffice();
  const post = await admin.publish({ title: "Feast" });
  const member = await standIn.join();
  await openApp({ as: "guest" });
  await press("Like: Feast");
  await type("E-mail", member.user.email);
  await type("Password", PASSWORD);
  await press("Sign in");
  await waitFor(async () => expect(await member.get("/likes/ids")).toEqual({ ids: [post.id] }));
});

test.each([403, 422])(
  "a feed refused with %s offers a retry, and never says it is empty",
  async (kind) => {
    const { standIn, admin } = await startOffice();
    await admin.publish({ title: "Feast" });
    await standIn.fail({ kind, path: "/feed" });
    await openApp({ as: "guest" });
    await screen.findByText("This could not be loaded");
    expect(screen.queryByText("No posts yet")).not.toBeOnTheScreen();
  },
);
