import { FILE_TYPES, type FileType, MAX_FILE_BYTES } from "@tribal-news/contract";
import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { strings } from "../i18n/en";
import { fileSize } from "../utils/fileFacts";
import { files } from "./files";
import type { LocalFile } from "./files.types";

export type Accepts = "document" | "image" | "any";

export interface PickedFile extends LocalFile {
  size?: number;
}

/** Why a picked file cannot be sent, in words that can be shown. */
export class UnfitFile extends Error {}

const TYPES: Record<Accepts, readonly FileType[]> = {
  document: ["application/pdf", "image/jpeg"],
  image: ["image/jpeg", "image/png", "image/webp"],
  any: FILE_TYPES,
};
const LONGEST_SIDE = 2048;
/** A picture this small is sent as it is. */
const LIGHT_BYTES = 500_000;

export function checkType(mime: string, accepts: Accepts): void {
  if (TYPES[accepts].some((type) => type === mime)) return;
  throw new UnfitFile(
    strings.media.notOfType(TYPES[accepts].map((type) => strings.media.types[type])),
  );
}

/** The system's own photo picker, which needs no permission. Empty if it was closed. */
export async function pickPhotos(limit: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize: size }) => ({
    uri,
    name: fileName ?? "photo",
    mime: mimeType ?? "image/*",
    size,
  }));
}

export async function pickDocument(accepts: Accepts): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...TYPES[accepts], "image/heic"],
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType = "", size }) => ({
    uri,
    name,
    mime: mimeType,
    size,
  }));
}

async function redraw(
  file: PickedFile,
  format: SaveFormat,
  longestSide: number,
): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(file.uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > longestSide) {
    context.resize(width > height ? { width: longestSide } : { height: longestSide });
  }
  const redrawn = await context.renderAsync();
  const { uri } = await redrawn.saveAsync({ format, compress: 0.82 });
  // An open photo takes some 50 MB, and an old phone cannot hold ten until they are collected.
  for (const held of [original, redrawn, context]) held.release();
  files.discard(file.uri);
  return { uri, name: file.name, mime: `image/${format}` };
}

/**
 * Readies a picked file for a weak signal: a photo is shrunk, and HEIC becomes JPEG. A picture that
 * is a document keeps its resolution. The server, which reads the bytes, judges all other types.
 */
export async function prepareFile(file: PickedFile, accepts: Accepts): Promise<PickedFile> {
  const { mime, size = 0 } = file;
  const isPicture = mime.startsWith("image/") || /\.hei[cf]$/i.test(file.name);
  const isAccepted = TYPES[accepts].some((type) => type === mime);
  const isHeavy = accepts !== "document" && (file.size === undefined || size > LIGHT_BYTES);
  if (isPicture && (!isAccepted || isHeavy)) {
    const format = isAccepted && mime === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    return redraw(file, format, accepts === "document" ? Infinity : LONGEST_SIDE).catch(() => {
      throw new UnfitFile(strings.media.unreadablePhoto);
    });
  }
  if (size > MAX_FILE_BYTES)
    throw new UnfitFile(strings.media.tooLarge(fileSize(size), fileSize(MAX_FILE_BYTES)));
  return file;
}
