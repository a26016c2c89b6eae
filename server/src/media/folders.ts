import { mkdir, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { PICTURE_WIDTHS } from "@tribal-news/contract";

export interface MediaFolders {
  /** One file a key, never changed once it is there. The only folder of the three to back up. */
  originals: string;
  /** Smaller copies of pictures, made again whenever they are missing. */
  copies: string;
  /** A folder for each upload in progress, named by its key. */
  arriving: string;
}

export function mediaFolders(dataDir: string): MediaFolders {
  return {
    originals: join(dataDir, "media"),
    copies: join(dataDir, "cache"),
    arriving: join(dataDir, "tmp", "uploads"),
  };
}

export function copyPath(folders: MediaFolders, key: string, width: number): string {
  return join(folders.copies, `${key}-${width}.webp`);
}

export async function makeFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
}

async function flush(path: string): Promise<void> {
  const handle = await open(path, "r");
  await handle.sync().finally(() => handle.close());
}

/** Moves a finished file into place so that it is there, whole, after a power cut. */
export async function moveDurably(from: string, to: string): Promise<void> {
  await flush(from);
  await makeFolder(dirname(to));
  await rename(from, to);
  await flush(dirname(to));
}

export async function removeFromDisk(folders: MediaFolders, key: string): Promise<void> {
  const copies = PICTURE_WIDTHS.map((width) => copyPath(folders, key, width));
  for (const path of [...copies, join(folders.originals, key)]) await rm(path, { force: true });
}
