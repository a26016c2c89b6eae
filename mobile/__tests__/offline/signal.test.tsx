import { BUILT_IN_GROUPS, DAY } from "@tribal-news/contract";
import { http } from "../../src/api/http";
import {
  findButton,
  openApp,
  openTab,
  press,
  reopenApp,
  screen,
  setSignal,
  type,
  waitFor,
} from "../support/app";
import { officeWith, onPhone, readerOf, stocked } from "./office";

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
  await screen.findByText("Searching only the posts saved on this device.");
  expect(screen.queryByText("Road work")).not.toBeOnTheScreen();
  await press(/^Stó:lō night/, "link");
  expect(await screen.findByText("a dish")).toBeOnTheScreen();
  await setSignal(standIn, true);
  await waitFor(async () =>
    expect((await reader.get("/likes/ids")).ids).toEqual([published[0].id]),
  );
  expect(screen.queryByText("Offline")).not.toBeOnTheScreen();
});

test.each(["portal", "timeout", 503])(
  "a %s in the server's place is Offline, over the cached feed",
  async (kind) => {
    const { standIn } = await readerOf({ title: "Feast" });
    await standIn.fail({ kind });
    await reopenApp();
    expect(screen.getByText("Feast")).toBeOnTheScreen();
    expect(await screen.findByText("Offline", {}, { timeout: 40_000 })).toBeOnTheScreen();
  },
);

test("five calls that get 401 at once share one refresh", async () => {
  const { standIn, reader } = await readerOf({ title: "Feast" });
  await standIn.fail({ kind: 401, path: "/tickets", times: 5 });
  const replies = await Promise.all(Array.from({ length: 5 }, () => http.get("/tickets")));
  expect(replies.map(({ items }) => items)).toEqual([[], [], [], [], []]);
  expect((await standIn.calls()).filter((call) => call === "POST /auth/refresh")).toHaveLength(1);
  expect(onPhone()).toContain(reader.user.id);
});

test("a refused refresh returns to Sign-in and clears the cache", async () => {
  const { standIn } = await readerOf({
    title: "Payroll",
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  await standIn.fail({ kind: 401, path: "/me" }, { kind: 401, path: "/auth/refresh" });
  await expect(http.get("/me")).rejects.toThrow();
  expect(await findButton("Continue as guest")).toBeOnTheScreen();
  expect(onPhone()).not.toContain("Payroll");
});

test("a public alert outlasts a sign-out with no signal, and a Staff one does not", async () => {
  const { standIn, admin, reader } = await officeWith();
  const alert = { severity: "warning", instructions: "Stay indoors." };
  await admin.publish({ title: "Smoke", kind: "alert", alert });
  await admin.publish({
    title: "Office shut",
    kind: "alert",
    alert,
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  await openApp({ as: reader });
  await screen.findByLabelText(/Office shut/);
  await setSignal(standIn, false);
  await openTab("Me");
  await press("Sign out");
  await press("Yes, sign out");
  await findButton("Continue as guest");
  await reopenApp();
  await screen.findByLabelText(/^Warning: Smoke/);
  expect(onPhone()).not.toContain("Office shut");
});

test("a year later, with no signal, the alert, every chip, Favourites and the Inbox still open", async () => {
  const { standIn, admin, reader, published } = await officeWith(
    { title: "Nurse wanted", category: "job", notify: true },
    { title: "Feast" },
  );
  const alert = { severity: "advisory", instructions: "Boil it for a minute." };
  await admin.publish({ title: "Boil water", kind: "alert", alert });
  await reader.put(`/posts/${published[1].id}/like`);
  await openApp({ as: reader });
  await stocked();
  await setSignal(standIn, false);
  const now = Date.now;
  const later = jest.spyOn(Date, "now").mockImplementation(() => now() + 366 * DAY);
  try {
    await reopenApp();
    await screen.findByText(/Offline · last checked \w+ \d+, \d{4}/);
    await screen.findByLabelText(/^Advisory: Boil water/);
    await press("Jobs", "tab");
    await screen.findByText("Nurse wanted");
    expect(screen.queryByText("Feast")).not.toBeOnTheScreen();
    await openTab("Favourites");
    await screen.findByRole("link", { name: /^Feast/ });
    await openTab("Inbox");
    await findButton(/^Nurse wanted/);
  } finally {
    later.mockRestore();
  }
});
