import { createServer } from "node:http";
import { act } from "@testing-library/react-native";
import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { stored } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { alertsQuery } from "../../src/api/feed";
import { serverCache } from "../../src/api/serverCache";
import { DocumentPanel } from "../../src/components/DocumentPanel";
import { PhotoGallery } from "../../src/components/PhotoGallery";
import { signOut } from "../../src/store/account";
import { findButton, press, screen, setSignal, startOffice, waitFor } from "../support/app";
import { JPEG, PDF } from "../support/files";
import { filesOnPhone, mount } from "./support";

const NAME = "Tk’emlúps ᐊᐱᐦ.pdf";
const FAILED = "Download failed, retry";

async function staffDocument(bytes = PDF, name = NAME) {
  const { standIn, admin } = await startOffice();
  const reader = await standIn.join({ groupIds: [BUILT_IN_GROUPS.staff] });
  const file = await admin.upload(bytes, name);
  const post = await admin.publish({
    category: "document",
    documentKey: file.key,
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  const withdraw = () => admin.patch(`/admin/posts/${post.id}`, { status: "archived" });
  await mount(<DocumentPanel file={file} />, { as: reader });
  return { standIn, file, withdraw };
}

async function download() {
  await press("Download");
  await findButton("Print");
}

/** Points the app at a server that sends the first 20 bytes of a file and then nothing. */
async function stallingServer() {
  const server = createServer((_, reply) =>
    reply.writeHead(200, { "content-length": PDF.length }).write(PDF.subarray(0, 20)),
  );
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close().closeAllConnections();
}

test("a PDF shows its facts first, downloads under its own name, and opens, shares and prints", async () => {
  const { standIn } = await staffDocument();
  expect(screen.getByText(NAME)).toBeOnTheScreen();
  expect(screen.getByText("PDF · 1 KB")).toBeOnTheScreen();
  expect((await standIn.calls()).filter((call) => call.startsWith("GET /media"))).toEqual([]);

  await download();
  const [[uri, bytes]] = stored;
  expect([decodeURIComponent(uri).split("/").pop(), bytes]).toEqual([NAME, PDF]);
  await press("Open");
  expect(Platform.OS === "android" ? startActivityAsync : shareAsync).toHaveBeenCalledTimes(1);
  await press("Share");
  expect(shareAsync).toHaveBeenLastCalledWith(uri, {
    mimeType: "application/pdf",
    dialogTitle: NAME,
  });
  await press("Print");
  expect(printAsync).toHaveBeenCalledWith({ uri });
});

test("a name with brackets, bars and percent signs downloads intact", async () => {
  const name = "Minutes [draft] | 100% #2?.pdf";
  await staffDocument(PDF, name);
  await download();
  expect(filesOnPhone().map((uri) => uri.split("/").pop())).toEqual([name]);
});

test("a JPEG is printed as a page, since only a PDF prints by its address", async () => {
  await staffDocument(JPEG, "Poster.jpg");
  await download();
  await press("Print");
  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining("data:image/jpeg;base64,/9j/"),
  });
});

test("a download opens again after a restart with no signal, and goes at sign-out", async () => {
  const { standIn, file } = await staffDocument();
  await download();
  screen.unmount();
  await setSignal(standIn, false);
  await mount(<DocumentPanel file={file} />);
  await press("Share");
  expect(shareAsync).toHaveBeenCalledTimes(1);
  await act(signOut);
  expect(filesOnPhone()).toEqual([]);
});

test("a download goes once its post is withdrawn", async () => {
  const { file, withdraw } = await staffDocument();
  await download();
  screen.unmount();
  await withdraw();
  await mount(<DocumentPanel file={file} />);
  await serverCache.fetchQuery(alertsQuery);
  await waitFor(() => expect(filesOnPhone()).toEqual([]));
  await press("Download");
  expect(await screen.findByText(FAILED)).toBeOnTheScreen();
  expect(filesOnPhone()).toEqual([]);
});

test.each(["cut", "portal", 500])(
  "a download that meets %s leaves no file, and can be tried again",
  async (kind) => {
    const { standIn } = await staffDocument();
    await standIn.fail({ kind, path: "/media" });
    await press("Download");
    expect(await screen.findByText(FAILED)).toBeOnTheScreen();
    expect(filesOnPhone()).toEqual([]);
    await standIn.recover();
    await press("Try again");
    expect(await screen.findByText(/Opens with no signal/)).toBeOnTheScreen();
  },
);

test("a download with an expired token refreshes it and goes on", async () => {
  const { standIn } = await staffDocument();
  await standIn.fail({ kind: 401, path: "/media", times: 1 });
  await download();
  expect(await standIn.calls()).toContain("POST /auth/refresh");
});

test("a download that stalls can be cancelled, fails after 15 s if it is not, and leaves no file", async () => {
  await staffDocument();
  const close = await stallingServer();
  try {
    await press("Download");
    await screen.findByText(/Downloading [1-9]\d%/);
    await press("Cancel: Downloading");
    await waitFor(() => expect(filesOnPhone()).toEqual([]));
    expect(screen.queryByText(FAILED)).not.toBeOnTheScreen();
    await press("Download");
    expect(await screen.findByText(FAILED, {}, { timeout: 30_000 })).toBeOnTheScreen();
    expect(filesOnPhone()).toEqual([]);
  } finally {
    close();
  }
});

test("a restricted photo is fetched with the token, seen again offline, and goes at sign-out", async () => {
  const { standIn, admin } = await startOffice();
  const { key } = await admin.upload(JPEG, "a.jpg");
  const { images } = await admin.publish({
    imageKeys: [key],
    imageAlts: { [key]: "The new hall" },
    audienceGroupIds: [BUILT_IN_GROUPS.staff],
  });
  const shown = () => JSON.stringify(screen.toJSON()).match(/file:[^"]+webp/g) ?? [];
  await mount(<PhotoGallery pictures={images} />, { as: admin });
  await waitFor(() => expect(shown()).toHaveLength(1));
  screen.unmount();

  await setSignal(standIn, false);
  await mount(<PhotoGallery pictures={images} />);
  await press("Enlarge photo: The new hall");
  await waitFor(() => expect(shown()).toHaveLength(2));
  await act(signOut);
  expect(filesOnPhone()).toEqual([]);
  await waitFor(() => expect(shown()).toEqual([]));
});
