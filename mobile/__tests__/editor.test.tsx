import { http } from "../src/api/http";
import { countUnsentWork } from "../src/store/unsentWork";
import { fromWallTime, toWallTime } from "../src/utils/wallTime";
import {
  findButton,
  goTo,
  openApp,
  press,
  reopenApp,
  screen,
  setSignal,
  startOffice,
  type,
  waitFor,
} from "./support/app";

const NEWS = { category: "news", body: "", audienceGroupIds: [], status: "published" };

async function openEditor(post) {
  const { standIn, admin } = await startOffice();
  const stored = post && (await admin.post("/admin/posts", { ...NEWS, ...post }));
  await openApp({ as: admin });
  await goTo("PostEditor", { id: stored?.id });
  return { standIn, admin, stored, posts: async () => (await admin.get("/admin/posts")).items };
}

async function publish() {
  await press("Publish");
  await press("Publish now");
}

test("the audience must be chosen, and a title holds 120 visible characters but not 121", async () => {
  const { posts } = await openEditor();
  await type("Title", "q̓".repeat(121));
  await press("Publish");
  await screen.findByText("Use at most 120 characters.");
  await screen.findByText("Choose who will see this.");
  await type("Title", "q̓".repeat(120));
  await press("Everyone", "radio");
  await publish();
  await findButton(/, Published, /);
  expect(await posts()).toMatchObject([{ title: "q̓".repeat(120), audienceGroupIds: [] }]);
  expect(await countUnsentWork()).toBe(0);
});

test("a 422 shows under its field, and what was typed outlasts it and a restart", async () => {
  const { standIn } = await openEditor();
  await type("Title", "Fish camp");
  await type("Text", "Bring a knife.");
  await press("Everyone", "radio");
  await standIn.fail({ kind: 422, path: "/admin/posts", fields: { title: "Not this title." } });
  await press("Save draft");
  await screen.findByText("Not this title.");
  screen.getByDisplayValue("Bring a knife.");
  expect(screen.queryByText(/not confirmed/)).not.toBeOnTheScreen();
  expect(await countUnsentWork()).toBe(1);

  await reopenApp();
  await goTo("PostEditor");
  await screen.findByDisplayValue("Bring a knife.");
  await press("Discard changes");
  await press("Discard");
  expect(screen.queryByDisplayValue("Bring a knife.")).not.toBeOnTheScreen();
  expect(await countUnsentWork()).toBe(0);
});

test("a lost reply, a restart and a correction still make one post", async () => {
  const { standIn, posts } = await openEditor();
  await type("Title", "Fish cmap");
  await press("Everyone", "radio");
  await press("Publish");
  await findButton("Publish now");
  await standIn.fail({ kind: "lostReply", method: "POST", path: "/admin/posts" });
  await press("Publish now");
  await screen.findByText(/^You're offline/);
  await standIn.recover();
  expect(await posts()).toHaveLength(1);

  await reopenApp();
  await goTo("PostEditor");
  await screen.findByDisplayValue("Fish cmap");
  screen.getByText(/^Your last save was not confirmed/);
  await type("Title", "Fish camp");
  await publish();
  await findButton(/^Fish camp, Published/);
  expect(await posts()).toHaveLength(1);
});

test("cancelling an event names the pin it takes, notifies again and moves nothing", async () => {
  const { admin, stored } = await openEditor({
    title: "Gathering",
    category: "event",
    allDay: true,
    eventStart: "2031-07-01T19:00:00.000Z",
    eventEnd: "2031-07-03T19:00:00.000Z",
  });
  await admin.post("/admin/posts", { ...NEWS, title: "Office hours", pinned: true });
  await press(/^This event is cancelled/, "checkbox");
  await press(/^Pin to the top/, "checkbox");
  await press(/^Notify again/, "checkbox");
  await press("Save changes");
  await screen.findByText("It takes the pin from “Office hours”.");
  await press("Publish changes");
  await findButton(/^Gathering, Published, Pinned, Cancelled/);
  const { publishAt, eventStart, eventEnd } = stored;
  expect(await admin.get(`/admin/posts/${stored.id}`)).toMatchObject({
    publishAt,
    eventStart,
    eventEnd,
  });
  expect((await admin.get("/notifications")).items).toHaveLength(1);
});

test("a press release, and a post that opens a form", async () => {
  const { admin, posts } = await openEditor();
  const form = await admin.addForm({ open: false });
  await type("Title", "Treaty signed");
  await press("Press release", "checkbox");
  await press("Everyone", "radio");
  await publish();
  await findButton(/^Treaty signed, Published, Press release/);

  await press("New post");
  await type("Title", "Order a jacket");
  await press("Press release", "checkbox");
  await press("Form", "radio");
  await press("Everyone", "radio");
  await press("Publish");
  await screen.findByText(/^Choose the form/);
  await screen.findByText("Closed to answers");
  await press("Jacket order", "radio");
  await publish();
  await findButton(/^Order a jacket, Published, Form/);
  expect(await posts()).toMatchObject([
    { category: "form", kind: "standard", formId: form.id },
    { category: "news", kind: "pressRelease", formId: null },
  ]);
});

test("an edit is found and carried on after a restart with no signal, and undoes no colleague's", async () => {
  const { standIn, admin, stored } = await openEditor({ title: "Feast", body: "At noon." });
  await type("Text", "At six.");
  await admin.patch(`/admin/posts/${stored.id}`, { title: "Winter feast" });
  await setSignal(standIn, false);
  await reopenApp();
  await goTo("PostList");
  await press(/^Feast, Changes not sent yet/);
  await screen.findByDisplayValue("At six.");
  await type("Text", "At six, in the gym.");
  await press("Save changes");
  await screen.findByText("Publishing needs a signal");

  await setSignal(standIn, true);
  await press("Publish changes");
  await findButton(/^Winter feast, Published/);
  await waitFor(() => expect(screen.queryByText("Changes not sent yet")).not.toBeOnTheScreen());
  expect((await admin.get(`/admin/posts/${stored.id}`)).body).toBe("At six, in the gym.");
});

test("a colleague's newer text is replaced only after a warning", async () => {
  const { admin, stored } = await openEditor({ title: "Feast", body: "At noon." });
  const storedText = async () => (await admin.get(`/admin/posts/${stored.id}`)).body;
  await type("Text", "At six.");
  await admin.patch(`/admin/posts/${stored.id}`, { body: "At noon, in the gym." });
  await press("Save changes");
  await press("Publish changes");
  await screen.findByText(/Someone else changed this/);
  expect(await storedText()).toBe("At noon, in the gym.");

  await press("Save changes");
  await press("Publish changes");
  await findButton(/^Feast, Published/);
  expect(await storedText()).toBe("At six.");
});

test("text kept from an earlier day warns before it replaces a colleague's", async () => {
  const { admin, stored } = await openEditor({ title: "Feast", body: "At noon." });
  await type("Text", "At six.");
  await admin.patch(`/admin/posts/${stored.id}`, { body: "At five." });
  for (let restarts = 0; restarts < 2; restarts++) {
    await reopenApp();
    await goTo("PostEditor", { id: stored.id });
    await screen.findByDisplayValue("At six.");
  }
  await press("Save changes");
  await press("Publish changes");
  await screen.findByText(/^Someone else changed this/);
  expect((await admin.get(`/admin/posts/${stored.id}`)).body).toBe("At five.");
});

test("what is typed while a save is on its way is kept", async () => {
  const { posts } = await openEditor();
  await type("Title", "Fish camp");
  await press("Everyone", "radio");
  let letThrough;
  const signal = new Promise((resolve) => (letThrough = resolve));
  const { post } = http;
  const slow = jest
    .spyOn(http, "post")
    .mockImplementation((...call) => signal.then(() => post(...call)));
  await press("Save draft");
  await type("Text", "Bring a knife.");
  slow.mockRestore();
  letThrough();
  await press(/^Fish camp, Changes not sent yet/);
  await screen.findByDisplayValue("Bring a knife.");
  expect(await posts()).toMatchObject([{ title: "Fish camp", body: "" }]);
});

test("archiving a live post asks first", async () => {
  await openEditor({ title: "Old news" });
  await press("Archive");
  await press("Take it out");
  await findButton(/^Old news, Archived/);
});

test("wall times follow the zone, and a skipped or half-given time is refused", () => {
  const zone = { name: "", untils: [Date.parse("2025-03-09T10:00:00Z")], offsets: [-480, -420] };
  const wall = { day: "2025-03-09", time: "03:30" };
  expect(fromWallTime(wall, zone)).toEqual({ iso: "2025-03-09T10:30:00.000Z" });
  expect(toWallTime("2025-03-09T10:30:00.000Z", zone)).toEqual(wall);
  expect(fromWallTime({ ...wall, time: "02:30" }, zone).problem).toMatch(/skip/);
  expect(fromWallTime({ ...wall, time: "" }, zone).problem).toBe("Choose a time too.");
});
