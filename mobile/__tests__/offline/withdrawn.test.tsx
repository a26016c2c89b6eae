import { act } from "@testing-library/react-native";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { stored } from "expo-file-system";
import { feedQuery } from "../../src/api/feed";
import { favouritesQuery } from "../../src/api/likes";
import { inboxQuery } from "../../src/api/notifications";
import { navigator } from "../../src/navigations/routes";
import { findButton, goTo, openApp, press, screen, type, waitFor } from "../support/app";
import { JPEG, PDF } from "../support/files";
import { inMemory, numbered, officeWith, onPhone, scrollToEnd, stocked } from "./office";

afterEach(() => stored.clear());

const filesOnPhone = () => [...stored.keys()].join();
const goBack = () => act(async () => navigator.goBack());

/** A Staff post with a photo and a document, liked, searched for, opened, and under `newer` others. */
async function everywhere(newer) {
  const office = await officeWith();
  const { admin, reader } = office;
  const photo = await admin.upload(JPEG, "a.jpg");
  const document = await admin.upload(PDF, "Rates.pdf");
  const post = await admin.publish({
    title: "Payroll clerk",
    category: "job",
    notify: true,
    imageKeys: [photo.key],
    documentKey: document.key,
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  await reader.put(`/posts/${post.id}/like`);
  for (const fields of numbered(newer, () => ({ notify: true })))
    await reader.put(`/posts/${(await admin.publish(fields)).id}/like`);

  await openApp({ as: reader });
  await stocked();
  for (const list of [feedQuery({}), favouritesQuery, inboxQuery]) await scrollToEnd(list);
  await press("Search");
  await type("Search posts", "clerk");
  await press(/^Payroll clerk/, "link");
  await press("Download");
  await findButton("Print");
  await waitFor(() => expect(filesOnPhone()).toContain(photo.key));
  await goBack();
  await press("Close search");
  return { ...office, post };
}

async function isGone() {
  await waitFor(() => expect(inMemory() + onPhone()).not.toContain("Payroll"));
  await waitFor(() => expect(filesOnPhone()).toBe(""));
}

const archive = ({ admin, post }) => admin.patch(`/admin/posts/${post.id}`, { status: "archived" });
const dismiss = ({ admin, reader }) =>
  admin.patch(`/admin/users/${reader.user.id}`, { role: "member" });

test.each([
  ["archived from a first page", 0, archive],
  ["archived from far down", 22, archive],
  ["no longer for this reader", 22, dismiss],
])(
  "a post that is %s leaves every view, the Inbox, photos and downloads",
  async (_, newer, withdraw) => {
    await withdraw(await everywhere(newer));
    await isGone();
  },
);

test("a post that answers 404 when opened leaves the phone, with no other word from the server", async () => {
  const office = await everywhere(0);
  const silent = ["/alerts", "/feed", "/notifications", "/likes", "/posts/visible"];
  await office.standIn.fail(...silent.map((path) => ({ kind: 500, path })));
  await archive(office);
  await goTo("PostDetail", { id: office.post.id });
  await waitFor(() => expect(inMemory() + onPhone()).not.toContain("Payroll"));
  expect(screen.queryByText("Payroll clerk")).not.toBeOnTheScreen();
});

test("a photo and a document that were edited out of a post leave the phone", async () => {
  const { admin, post } = await everywhere(0);
  await admin.patch(`/admin/posts/${post.id}`, { imageKeys: [], documentKey: null });
  await waitFor(() => expect(filesOnPhone()).toBe(""));
});
