import { act } from "@testing-library/react-native";
import { triggerTaskWorkerForTestingAsync as runBackgroundTask } from "expo-background-task";
import { phone } from "expo-notifications";
import { Platform } from "react-native";
import { navigator } from "../src/navigations/routes";
import { signOut } from "../src/store/account";
import { useSession } from "../src/store/session";
import {
  findButton,
  openApp,
  openTab,
  pause,
  press,
  reopenApp,
  screen,
  startOffice,
  waitFor,
} from "./support/app";

let standIn, admin, member;

beforeEach(async () => {
  phone.reset();
  ({ standIn, admin } = await startOffice());
  member = await standIn.join();
});

const titles = () => phone.raised.map(({ content }) => content.title);
const expectRaised = (...expected) => waitFor(() => expect(titles()).toEqual(expected));
const expectScreen = (route) =>
  waitFor(() => expect(navigator.getCurrentRoute()).toMatchObject(route));
const publishNews = (title) => admin.publish({ title, notify: true });
const sendAlert = () =>
  admin.publish({
    kind: "alert",
    title: "Evacuation order",
    alert: { severity: "emergency", instructions: "Leave now by the south bridge." },
  });
const allClear = ({ id }) =>
  admin.post(`/admin/posts/${id}/alert-updates`, { text: "You may go home.", allClear: true });
const sendNotice = (fields) =>
  admin.post("/admin/notifications", {
    topic: "general",
    body: "Words",
    audienceGroupIds: [],
    ...fields,
  });

/** Opens the app and lets it finish a first sync, so that what follows is news. */
async function openSynced() {
  await openApp({ as: member });
  await pause(0);
  await act(runBackgroundTask);
}

async function closeApp() {
  screen.unmount();
  await pause(0);
  useSession.setState({ session: null });
}

test("acceptance check 11: a job published with notify on arrives, and a tap opens it", async () => {
  await openSynced();
  const job = await admin.publish({ category: "job", title: "Fisheries guardian", notify: true });
  await expectRaised("Fisheries guardian");
  await screen.findByRole("tab", { name: "Inbox, 1 unread" });
  await act(async () => phone.tap(phone.raised[0]));
  await expectScreen({ name: "PostDetail", params: { id: job.id } });
  await waitFor(async () => expect((await member.get("/notifications")).unread).toBe(0));
});

test("a tap that starts the app opens its post once, and the next start shows the Feed", async () => {
  await openSynced();
  await closeApp();
  const post = await publishNews("Hall reopens");
  await runBackgroundTask();
  expect(titles()).toEqual(["Hall reopens"]);
  phone.tap(phone.raised[0]);
  await openApp();
  await expectScreen({ name: "PostDetail", params: { id: post.id } });
  await reopenApp();
  await pause(300);
  await expectScreen({ name: "Feed" });
});

test("an alert that ended before the first sync shows as ended, and never says to leave", async () => {
  await allClear(await sendAlert());
  await openSynced();
  expect(titles()).toEqual(["1 new item in your Inbox"]);
  await openTab("Inbox");
  await findButton(/Evacuation order, Unread, Ended/);
  expect(screen.queryByText(/Leave now/)).not.toBeOnTheScreen();
});

test("an item fetched many times, with a restart between, is raised once", async () => {
  await openSynced();
  await publishNews("Hall reopens");
  await act(() => Promise.all([runBackgroundTask(), runBackgroundTask()]));
  await reopenApp();
  await act(runBackgroundTask);
  expect(titles()).toEqual(["Hall reopens"]);
});

test("an alert under a long backlog is raised, and its all-clear replaces it", async () => {
  await openSynced();
  await closeApp();
  const alert = await sendAlert();
  for (let n = 0; n < 21; n++) await sendNotice({ title: `Notice ${n}` });
  await runBackgroundTask();
  expect(titles()).toEqual(["21 new items in your Inbox", "Emergency: Evacuation order"]);
  expect(phone.raised[1].trigger).toEqual(
    Platform.OS === "android" ? { channelId: "alerts" } : null,
  );
  await allClear(alert);
  await runBackgroundTask();
  expect(phone.tray.size).toBe(2);
  expect(phone.tray.get(alert.id).content.body).toContain("You may go home.");
});

test("a muted topic stays silent, a private notice hides its words, and sign-out clears the tray", async () => {
  await openSynced();
  await closeApp();
  await member.patch("/me", { topicPrefs: { jobs: false } });
  await sendNotice({ topic: "jobs", title: "Hiring" });
  await sendNotice({ title: "Your housing file", userId: member.session.user.id });
  await runBackgroundTask();
  expect(titles()).toEqual(["New from the band office"]);
  expect(JSON.stringify(phone.raised)).not.toMatch(/housing|Words/);
  await openApp();
  await screen.findByRole("tab", { name: "Inbox, 2 unread" });
  await act(signOut);
  expect(phone.tray.size).toBe(0);
});

test("with permission denied, Me warns and items still reach the Inbox", async () => {
  phone.isAllowed = false;
  await openSynced();
  await openTab("Me");
  await screen.findByText(/This phone blocks/);
  await sendNotice({ title: "Office closed" });
  await sendNotice({ title: "Bus is late" });
  await screen.findByRole("tab", { name: "Inbox, 2 unread" });
  await openTab("Inbox");
  await press(/^Office closed, Unread/);
  await screen.findByRole("tab", { name: "Inbox, 1 unread" });
  await press("Mark all as read");
  await screen.findByRole("tab", { name: "Inbox" });
  expect(phone.raised).toEqual([]);
});

test("a warning leaves the tray when it expires, and an all-clear stays", async () => {
  await openSynced();
  await closeApp();
  const [order, warning] = [await sendAlert(), await sendAlert()];
  await runBackgroundTask();
  await allClear(order);
  const expiry = Date.now() + 5000;
  await admin.post(`/admin/posts/${warning.id}/alert-updates`, {
    text: "It has slowed.",
    severity: "warning",
    instructions: "Be ready.",
    expiresAt: new Date(expiry).toISOString(),
  });
  await waitFor(
    async () => {
      await runBackgroundTask();
      expect(phone.tray.get(order.id)?.content.title).toMatch(/^All clear/);
      expect(Date.now()).toBeGreaterThan(expiry);
      expect([...phone.tray.keys()]).toEqual([order.id]);
    },
    { interval: 1000 },
  );
});

test("an Inbox item opens its form, its request or its ticket", async () => {
  const form = await admin.addForm({
    title: "Firewood list",
    fields: [{ key: "road", label: "Your road", type: "text", required: true }],
  });
  await sendNotice({ title: "Order your firewood", targetType: "form", targetId: form.id });
  const { key } = await admin.upload(Buffer.from("%PDF-1.4\n%%EOF\n"), "lease.pdf");
  const request = await admin.post("/admin/requests", {
    title: "Lease renewal",
    documentKey: key,
    recipientUserId: member.user.id,
    internal: false,
  });
  const ticket = await member.post("/tickets", { subject: "Lost card", text: "Can you help?" });
  await admin.post(`/tickets/${ticket.id}/messages`, { text: "Come by on Monday." });
  const { items } = await member.get("/notifications");
  await openApp({ as: member });
  await openTab("Inbox");

  for (const [{ id }, name, words] of [
    [form, "FormFill", /Your road/],
    [request, "Authorization", "Authorize"],
    [ticket, "Ticket", "Can you help?"],
  ]) {
    const { title } = items.find(({ targetId }) => targetId === id);
    await press(new RegExp(`^${title}, Unread`));
    await expectScreen({ name, params: { id } });
    await screen.findByText(words);
    await press("Back");
  }
  await screen.findByRole("tab", { name: "Inbox" });
});
