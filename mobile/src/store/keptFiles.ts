import { PICTURE_WIDTHS, type PictureWidth } from "@tribal-news/contract";
import { Image } from "expo-image";
import { hasStatus } from "../api/failure";
import { downloadFile } from "../api/media";
import { KEPT_PHOTOS } from "../constants/limits";
import { files } from "../device/files";
import type { Place } from "../device/files.types";
import { resetDownloads, stopDownloads } from "./downloads";
import { currentOwner } from "./session";

let photoFetches = new AbortController();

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
  resetDownloads();
  await Image.clearMemoryCache();
  // The first screen does not wait for this.
  files
    .keys("photos", owner)
    .then((keys) => files.remove("photos", owner, keys.slice(0, -KEPT_PHOTOS)))
    .catch(() => {});
}
