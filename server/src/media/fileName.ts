import { extname } from "node:path";
import type { FileType } from "@tribal-news/contract";

const EXTENSIONS: Record<FileType, [usual: string, ...others: string[]]> = {
  "application/pdf": [".pdf"],
  "image/jpeg": [".jpg", ".jpeg"],
  "image/png": [".png"],
  "image/webp": [".webp"],
};
const OTHER_PICTURE_EXTENSION = /\.(jpe?g|jfif|png|webp|hei[cf])$/i;
// Control characters, halves of a surrogate pair, and marks that show a name's end backwards.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** What a phone's file system takes. */
const MAX_NAME_BYTES = 255;

/** The name as it was sent, made safe to save under and ending in the extension of its real type. */
export function fileNameFor(sent: string, mime: FileType): string {
  const name = sent.replace(UNPRINTABLE, "").replace(/[/\\]/g, "-").trim();
  const isRight = EXTENSIONS[mime].includes(extname(name).toLowerCase());
  const extension = isRight ? extname(name) : EXTENSIONS[mime][0];
  const stem = isRight
    ? name.slice(0, -extension.length)
    : name.replace(OTHER_PICTURE_EXTENSION, "");
  let kept = "";
  for (const { segment } of new Intl.Segmenter().segment(stem)) {
    if (Buffer.byteLength(kept + segment + extension) > MAX_NAME_BYTES) break;
    kept += segment;
  }
  return (kept || "file") + extension;
}
