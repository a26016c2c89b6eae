import { PICTURE_WIDTHS, type PictureWidth, type StoredFile } from "@tribal-news/contract";
import { Image } from "expo-image";
import { create } from "zustand";
import { hasStatus } from "../api/failure";
import { downloadFile } from "../api/media";
import { files } from "../device/files";
import type { Place } from "../device/files.types";
import { currentOwner } from "./session";

const KEPT_PHOTOS = 300;

export type DownloadState =
  | { status: "absent" | "failed" }
  | { status: "running"; share: number; cancel: () => void }
  | { status: "kept"; uri: string };

/** By media key. It is here, and not in a screen, so that a download goes on when the reader does. */
export const useDownloads = create<Record<string, DownloadState | undefined>>(() => ({}));

const setDownload = (key: string, state: DownloadState): void =>
  useDownloads.setState({ [key]: state });

let photoFetches = new AbortController();

const documentPlace = ({ key, name }: StoredFile): Place => ({
  kind: "documents",
  owner: currentOwner(),
  key,
  name,
});
const photoPlace = (key: string, width: PictureWidth): Place => ({
  kind: "photos",
  owner: currentOwner(),
  key,
  name: `${width}.webp`,
});

async function isWebp(file: Pick<Blob, "arrayBuffer">): Promise<boolean> {
  return String.fromCharCode(...new Uint8Array(await file.arrayBuffer(), 8, 4)) === "WEBP";
}

/** The largest copy of a photo that is on this device. */
export async function findPhoto(key: string): Promise<string | null> {
  const found = await Promise.all(
    PICTURE_WIDTHS.map((width) => files.find(photoPlace(key, width))),
  );
  return found.filter(Boolean).pop() ?? null;
}

/** A photo's address on this device, fetched only if no copy that wide is here. */
export async function keepPhoto(key: string, width: PictureWidth): Promise<string | null> {
  for (const enough of PICTURE_WIDTHS.filter((each) => each >= width)) {
    const uri = await files.find(photoPlace(key, enough));
    if (uri) return uri;
  }
  const place = photoPlace(key, width);
  const options = { signal: photoFetches.signal, isExpected: isWebp };
  await downloadFile(`/media/${key}?width=${width}`, place, options).catch(
    async (error: unknown) => {
      if (hasStatus(error, 404)) await forgetFiles([key]);
      throw error;
    },
  );
  return files.find(place);
}

/** Finds out whether a document is here from an earlier time. */
export async function lookForDocument(file: StoredFile): Promise<void> {
  if (useDownloads.getState()[file.key]) return;
  const uri = await files.find(documentPlace(file)).catch(() => null);
  if (useDownloads.getState()[file.key]) return;
  setDownload(file.key, uri ? { status: "kept", uri } : { status: "absent" });
}

/** Resolves to the document's address on this device, or to null if it failed or was cancelled. */
export async function downloadDocument(file: StoredFile): Promise<string | null> {
  if (useDownloads.getState()[file.key]?.status === "running") return null;
  const place = documentPlace(file);
  const stopper = new AbortController();
  const cancel = (): void => {
    stopper.abort();
    setDownload(file.key, { status: "absent" });
  };
  const report = (state: DownloadState): void => {
    if (!stopper.signal.aborted) setDownload(file.key, state);
  };
  const onProgress = (share: number): void => report({ status: "running", share, cancel });
  onProgress(0);
  const uri = await downloadFile(`/media/${file.key}`, place, {
    signal: stopper.signal,
    onProgress,
    isExpected: async ({ size }) => size === file.size,
  })
    .then(() => files.find(place))
    .catch(() => null);
  report(uri ? { status: "kept", uri } : { status: "failed" });
  return stopper.signal.aborted ? null : uri;
}

function stopDownloads(keys: string[]): void {
  for (const key of keys) {
    const state = useDownloads.getState()[key];
    if (state?.status === "running") state.cancel();
    if (state?.status === "kept") setDownload(key, { status: "absent" });
  }
}

/** Removes the photos and downloads of what has been withdrawn. */
export async function forgetFiles(mediaKeys: string[]): Promise<void> {
  stopDownloads(mediaKeys);
  await files.remove("documents", currentOwner(), mediaKeys);
  await files.remove("photos", currentOwner(), mediaKeys);
}

/** Stops the last account's transfers, and removes this one's oldest photos. */
export async function openFiles(owner: string): Promise<void> {
  photoFetches.abort();
  photoFetches = new AbortController();
  stopDownloads(Object.keys(useDownloads.getState()));
  useDownloads.setState({}, true);
  await Image.clearMemoryCache();
  // The first screen does not wait for this.
  files
    .keys("photos", owner)
    .then((keys) => files.remove("photos", owner, keys.slice(0, -KEPT_PHOTOS)))
    .catch(() => {});
}
