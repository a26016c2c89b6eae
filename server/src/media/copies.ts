import { randomUUID } from "node:crypto";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { type PictureWidth, takingTurns } from "@tribal-news/contract";
import sharp from "sharp";
import { isDiskFull } from "../db/faults";
import { copyPath, makeFolder, type MediaFolders } from "./folders";

const MAX_BYTES: Record<PictureWidth, number> = {
  160: 12_000,
  480: 48_000,
  960: 160_000,
  1920: 600_000,
};
const MAX_HEIGHT_IN_WIDTHS = 3;
/** Tried in order until one fits. Grain costs the most bytes, so the later ones soften it. */
const ATTEMPTS = [
  { quality: 76, blur: 0 },
  { quality: 55, blur: 0 },
  { quality: 40, blur: 0.6 },
  { quality: 30, blur: 1.2 },
  { quality: 20, blur: 3 },
  { quality: 5, blur: 10 },
];

// Apart from the uploads' turns, so that no one's uploads hold up an alert's photo.
const inTurn = takingTurns();
const beingMade = new Map<string, Promise<Buffer>>();

async function shrink(original: string, width: PictureWidth): Promise<Buffer> {
  const { data, info } = await sharp(original)
    .resize(width, width * MAX_HEIGHT_IN_WIDTHS, { fit: "inside", withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  let copy = data;
  for (const { quality, blur } of ATTEMPTS) {
    copy = await sharp(data, { raw })
      .blur(blur || false)
      .webp({ quality, alphaQuality: blur ? quality : 100 })
      .toBuffer();
    if (copy.length <= MAX_BYTES[width]) break;
  }
  return copy;
}

async function makeCopy(folders: MediaFolders, key: string, width: PictureWidth): Promise<Buffer> {
  const copy = await inTurn(() => shrink(join(folders.originals, key), width));
  const partial = join(folders.copies, randomUUID());
  try {
    await makeFolder(folders.copies);
    await writeFile(partial, copy, { flush: true });
    await rename(partial, copyPath(folders, key, width));
  } catch (error) {
    await rm(partial, { force: true });
    // Readers still get their pictures from a full disk.
    if (!isDiskFull(error as Error)) throw error;
  }
  return copy;
}

/** A picture as WebP, at most `width` wide. It is made once, however many ask at the same time. */
export function smallerCopy(
  folders: MediaFolders,
  key: string,
  width: PictureWidth,
): Promise<Buffer> {
  const path = copyPath(folders, key, width);
  const copy =
    beingMade.get(path) ??
    readFile(path)
      .catch(() => makeCopy(folders, key, width))
      .finally(() => beingMade.delete(path));
  beingMade.set(path, copy);
  return copy;
}
