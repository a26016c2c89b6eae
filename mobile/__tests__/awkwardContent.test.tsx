import { Linking } from "react-native";
import { goTo, openApp, press, screen, sees, startOffice, type, waitFor } from "./support/app";

const DAY = 86_400_000;
const inDays = (days) => new Date(Date.now() + days * DAY).toISOString();

test("a post for many groups names two and counts the rest", async () => {
  const { standIn, admin } = await startOffice();
  const groupIds = [];
  for (const name of ["Team A", "Team B", "Team C", "Team D", "Team E"])
    groupIds.push((await admin.post("/admin/groups", { name })).id);
  await admin.publish({ audienceGroupIds: groupIds });
  await openApp({ as: await standIn.join({ groupIds }) });
  await sees(/^Team \w, Team \w and 3 more$/);
});

test("an event over several days names each day once", async () => {
  const { admin } = await startOffice();
  const times = { eventStart: "2021-07-11T04:00:00Z", eventEnd: "2021-07-11T08:00:00Z" };
  await admin.publish({ category: "event", ...times });
  await openApp({ as: "guest" });
  await sees(/^Saturday, July 10, 2021 at 9:00\spm · until Sunday, July 11, 2021 at 1:00\sam/);
});

test("Upcoming lists what is under way in the present month", async () => {
  const { admin } = await startOffice();
  for (const days of [-100, -50])
    await admin.publish({ category: "event", eventStart: inDays(days), eventEnd: inDays(5) });
  await openApp({ as: "guest" });
  await press("Events", "tab");
  await press("Upcoming", "tab");
  const months = () => screen.queryAllByRole("heading", { name: /^[A-Z][a-z]+( \d{4})?$/ });
  await waitFor(() => expect(months()).toHaveLength(1));
});

test("alerts give way to a search's matches, and an overlong search says its limit", async () => {
  const { admin } = await startOffice();
  const alert = { severity: "advisory", instructions: "Boil tap water." };
  await admin.publish({ kind: "alert", title: "Boil water", alert });
  await openApp({ as: "guest" });
  await sees(/Boil water/);
  await press("Search");
  await type("Search posts", "canoe");
  await sees("No posts match");
  expect(screen.queryByText(/Boil water/)).not.toBeOnTheScreen();
  await type("Search posts", "x".repeat(201));
  await sees("Search for at most 200 characters.");
  await sees(/Boil water/);
});

test("a number or an address in an alert's instructions and updates can be tapped", async () => {
  const { admin } = await startOffice();
  const alert = { severity: "warning", instructions: "For a *ride*, call 250-555-0142." };
  const { id } = await admin.publish({ kind: "alert", alert });
  await admin.post(`/admin/posts/${id}/alert-updates`, { text: "See https://example.org/map." });
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openApp({ as: "guest" });
  await goTo("PostDetail", { id });
  await sees(alert.instructions);
  await press("250-555-0142", "link");
  await press("https://example.org/map", "link");
  expect(openURL.mock.calls).toEqual([["tel:+12505550142"], ["https://example.org/map"]]);
});
