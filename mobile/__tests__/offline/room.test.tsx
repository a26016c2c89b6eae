import AsyncStorage from "@react-native-async-storage/async-storage";
import { MAX_BODY_LENGTH } from "@tribal-news/contract";
import { feedQuery } from "../../src/api/feed";
import { CACHE_BYTES } from "../../src/constants/limits";
import { editorDrafts } from "../../src/store/editorDrafts";
import { useOutbox } from "../../src/store/outbox";
import { openApp, press, reopenApp, screen, setSignal, waitFor } from "../support/app";
import { numbered, onPhone, readerOf, scrollToEnd, titlesIn } from "./office";

const ALL = feedQuery({});
/** Syllabics take three bytes each, so a page of these is over a megabyte. */
const LONGEST = "ᓀᐦᐃᔭᐍᐏᐣ ᒥᔪ".repeat(MAX_BODY_LENGTH / 10);
const longPosts = (count) => numbered(count, () => ({ body: LONGEST }));

/** Leaves the phone's 6 MB with only this much free. */
async function fillPhone(free) {
  const size = 6 * 1024 * 1024 - AsyncStorage.bytesUsed() - free;
  await AsyncStorage.setItem("filler", "x".repeat(size));
}

test("the longest posts are kept within the bound: each chip's newest stay, and the oldest go", async () => {
  const { standIn } = await readerOf(
    { title: "Nurse", category: "job", body: LONGEST },
    ...longPosts(50),
  );
  await scrollToEnd(ALL);
  await setSignal(standIn, false);
  await reopenApp();
  expect(AsyncStorage.bytesUsed()).toBeLessThanOrEqual(CACHE_BYTES);
  const newestFirst = numbered(50)
    .map(({ title }) => title)
    .reverse();
  expect(titlesIn(ALL).slice(0, 40)).toEqual(newestFirst.slice(0, 40));
  expect(titlesIn(ALL)).not.toContain("Notice 0");
  await press("News", "tab");
  await screen.findByText("Notice 49");
  await press("Jobs", "tab");
  await screen.findByText("Nurse");

  await press("All", "tab");
  await setSignal(standIn, true);
  await waitFor(() => expect(titlesIn(ALL)).toEqual([...newestFirst, "Nurse"]));
});

test("on a full phone, posts make way for unsent work, and the alert stays", async () => {
  const { standIn, admin } = await readerOf(...longPosts(8));
  const alert = { severity: "advisory", instructions: "Boil it for a minute." };
  await admin.publish({ title: "Boil water", kind: "alert", alert });
  await screen.findByLabelText(/^Advisory: Boil water/);
  await setSignal(standIn, false);
  await waitFor(() => expect(onPhone()).toContain("Boil water"));
  await fillPhone(20);

  await press("Like: Notice 7");
  const drafts = editorDrafts();
  // The second needs no room, and must not be overwritten by the first, which waits for some.
  await Promise.all([
    drafts.write("long", { body: LONGEST.repeat(5) }),
    drafts.write("long", { body: "Shorter" }),
    drafts.write("other", { body: LONGEST }),
  ]);
  await reopenApp();
  await screen.findByLabelText(/^Advisory: Boil water/);
  expect(useOutbox.getState().errands).toMatchObject([{ kind: "like", liked: true }]);
  expect(await drafts.readAll()).toEqual([{ body: "Shorter" }, { body: LONGEST }]);
  expect(titlesIn(ALL)).toContain("Notice 7");
  expect(titlesIn(ALL)).not.toContain("Notice 0");
});

test("a like that the phone has no room for says so, and is still sent", async () => {
  const { standIn, reader, published } = await readerOf({ title: "Feast" });
  await setSignal(standIn, false);
  const setItem = jest.spyOn(AsyncStorage, "setItem").mockRejectedValue(new Error("full"));
  await press("Like: Feast");
  await screen.findByText(/out of room/);
  setItem.mockRestore();
  await setSignal(standIn, true);
  await waitFor(async () =>
    expect((await reader.get("/likes/ids")).ids).toEqual([published[0].id]),
  );
});

test("a damaged row costs only itself, and a cache of an unknown version is dropped", async () => {
  const { standIn, reader, published } = await readerOf({ title: "Feast" }, { title: "Road work" });
  await setSignal(standIn, false);
  screen.unmount();
  await AsyncStorage.setItem(`cache:2:${reader.user.id}:post:${published[1].id}`, '{"id":');
  const entry = { queryKey: ["alerts"], updatedAt: 1, data: "from another version" };
  await AsyncStorage.setItem(`cache:9:${reader.user.id}:["alerts"]`, JSON.stringify(entry));
  await openApp();
  await screen.findByText("Feast");
  await setSignal(standIn, true);
  await screen.findByText("Road work");
  await waitFor(() => expect(onPhone()).not.toContain("another version"));
});
