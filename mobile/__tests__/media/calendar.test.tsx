import { phone } from "expo-calendar";
import { Linking, Platform } from "react-native";
import { Button } from "../../src/components/Button";
import { addToCalendar } from "../../src/utils/addToCalendar";
import { goTo, openApp, press, screen, startOffice } from "../support/app";
import { mount } from "./support";

const FEAST = {
  category: "event",
  title: "Salmon feast",
  location: "Community hall",
  eventStart: "2099-07-10T22:00:00.000Z",
};

beforeEach(() => {
  phone.isAllowed = true;
  phone.entries = [];
  phone.calendars = [
    { id: "holidays", allowsModifications: false },
    { id: "spare", allowsModifications: true },
    { id: "own", allowsModifications: true, isPrimary: true },
  ];
});

/** Taps twice in a hurry, and waits for the toast. */
async function add(post, toast = "Added to your calendar") {
  const tapTwice = () => Promise.all([addToCalendar(post), addToCalendar(post)]);
  await mount(<Button label="Add" onPress={tapTwice} />);
  await press("Add");
  await screen.findByText(toast);
}

const administrator = async () => (await startOffice()).admin;

test("acceptance check 10: an event lands in the calendar with matching times", async () => {
  const post = await (
    await administrator()
  ).publish({ ...FEAST, eventEnd: "2099-07-11T01:30:00Z" });
  await openApp({ as: "guest" });
  await goTo("PostDetail", { id: post.id });
  await press(/^Add to calendar/);
  await screen.findByText("Added to your calendar");
  expect(phone.entries).toMatchObject([
    {
      calendarId: "own",
      title: "Salmon feast",
      location: "Community hall",
      startDate: FEAST.eventStart,
      endDate: "2099-07-11T01:30:00.000Z",
      allDay: false,
    },
  ]);
});

test("6 pm on July 10 in Toronto, with no end, is 22:00Z to 23:00Z", async () => {
  const admin = await administrator();
  await admin.put("/admin/community", { name: "Sample Nation", timeZone: "America/Toronto" });
  await add(await admin.publish({ ...FEAST, eventStart: "2099-07-10T18:00:00-04:00" }));
  expect(phone.entries).toMatchObject([
    { startDate: "2099-07-10T22:00:00.000Z", endDate: "2099-07-10T23:00:00.000Z" },
  ]);
});

test("an all-day event keeps the Nation's dates on a phone in another zone", async () => {
  const admin = await administrator();
  await admin.put("/admin/community", { name: "Sample Nation", timeZone: "America/St_Johns" });
  const days = { eventStart: "2027-07-10T00:00:00-02:30", eventEnd: "2027-07-12T12:00:00-02:30" };
  await add(await admin.publish({ ...FEAST, ...days, allDay: true }));
  const [start, end] =
    Platform.OS === "android"
      ? [new Date("2027-07-10T00:00Z"), new Date("2027-07-13T00:00Z")]
      : [new Date(2027, 6, 10), new Date(2027, 6, 12, 23, 59, 59)];
  expect(phone.entries).toMatchObject([
    { allDay: true, startDate: start.toISOString(), endDate: end.toISOString() },
  ]);
});

test("an event that has moved twice and been cancelled still has one entry, and a deleted one comes back", async () => {
  const admin = await administrator();
  const post = await admin.publish(FEAST);
  await add(post);
  await admin.patch(`/admin/posts/${post.id}`, { eventStart: "2099-08-10T22:00:00Z" });
  const moved = await admin.patch(`/admin/posts/${post.id}`, {
    eventStart: "2099-09-10T22:00:00Z",
    cancelled: true,
  });
  await add(moved, "Already in your calendar, and up to date");
  expect(phone.entries).toMatchObject([
    { title: "Cancelled: Salmon feast", startDate: "2099-09-10T22:00:00.000Z" },
  ]);
  phone.entries = [];
  await add(moved);
  expect(phone.entries).toHaveLength(1);
});

test("a refused permission shows a toast that leads to settings", async () => {
  phone.isAllowed = false;
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await add(await (await administrator()).publish(FEAST), /let this app use your calendar/);
  await press("Open settings");
  expect([openSettings.mock.calls.length, phone.entries]).toEqual([1, []]);
});

test("a phone with no calendar to write to is told so", async () => {
  phone.calendars = phone.calendars.slice(0, 1);
  await add(await (await administrator()).publish(FEAST), /no calendar to add to/);
  expect(phone.entries).toEqual([]);
});
