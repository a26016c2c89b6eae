import type { StoredFile } from "@tribal-news/contract";
import { create } from "zustand";
import { downloadFile } from "../api/media";
import { files } from "../device/files";
import type { Place } from "../device/files.types";
import { currentOwner } from "./session";

export type DownloadState =
  | { status: "absent" | "failed" }
  | { status: "running"; share: number; cancel: () => void }
  | { status: "kept"; uri: string };

/** By media key. It is here, and not in a screen, so that a download goes on when the reader does. */
export const useDownloads = create<Record<string, DownloadState | undefined>>(() => ({}));

const setDownload = (key: string, state: DownloadState): void =>
  useDownloads.setState({ [key]: state });

const documentPlace = ({ key, name }: StoredFile): Place => ({
  kind: "documents",
  owner: currentOwner(),
  key,
  name,
});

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

export function stopDownloads(keys: string[]): void {
  for (const key of keys) {
    const state = useDownloads.getState()[key];
    if (state?.status === "running") state.cancel();
    if (state?.status === "kept") setDownload(key, { status: "absent" });
  }
}

/** For a change of account: stops every download, and forgets how each stood. */
export function resetDownloads(): void {
  stopDownloads(Object.keys(useDownloads.getState()));
  useDownloads.setState({}, true);
}
