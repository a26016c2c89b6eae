import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { MINUTE } from "@tribal-news/contract";
import { itemsOf } from "../../src/api/paged";
import { serverCache } from "../../src/api/serverCache";
import { openApp, startOffice, waitFor } from "../support/app";

/** A community with these posts, oldest first and a minute apart, and a staff member. */
export async function officeWith(...posts) {
  const { standIn, admin } = await startOffice();
  const reader = await standIn.join({ role: "staff" });
  const published = [];
  const start = Date.now() - (posts.length + 1) * MINUTE;
  for (const [index, post] of posts.entries()) {
    const publishAt = new Date(start + index * MINUTE).toISOString();
    published.push(await admin.publish({ publishAt, ...post }));
  }
  const change = (index, changes) => admin.patch(`/admin/posts/${published[index].id}`, changes);
  return { standIn, admin, reader, published, change };
}

/** The forms are the last thing that the phone stocks up on. */
export const stocked = () =>
  waitFor(() => expect(serverCache.getQueryData(["forms"])).toBeDefined());

/** The same community, open in the staff member's hands. */
export async function readerOf(...posts) {
  const office = await officeWith(...posts);
  await openApp({ as: office.reader });
  await stocked();
  return office;
}

export const numbered = (count, fieldsOf = () => ({})) =>
  Array.from({ length: count }, (_, number) => ({
    title: `Notice ${number}`,
    ...fieldsOf(number),
  }));

export const titlesIn = ({ queryKey }) =>
  itemsOf(serverCache.getQueryData(queryKey)).map(({ title }) => title);

/** Loads a list's pages as scrolling would, since Jest lays nothing out. */
export async function scrollToEnd({ queryKey }) {
  const query = serverCache.getQueryCache().find({ queryKey });
  while (query.state.data.pages.at(-1).nextCursor)
    await act(() => query.fetch(undefined, { meta: { fetchMore: { direction: "forward" } } }));
}

export const onPhone = () => AsyncStorage.dump();
export const inMemory = () =>
  JSON.stringify(
    serverCache
      .getQueryCache()
      .getAll()
      .map(({ state }) => state.data),
  );
