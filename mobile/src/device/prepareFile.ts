import { MAX_FILE_BYTES } from "@tribal-news/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { strings } from "../i18n/en";
import { fileSize } from "../utils/fileFacts";
import { files } from "./files";
import { type Accepts, isOfType, type PickedFile, UnfitFile } from "./pickers";

const LONGEST_SIDE = 2048;
/** A picture this small is sent as it is. */
const LIGHT_BYTES = 500_000;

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
  const isAccepted = isOfType(mime, accepts);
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
