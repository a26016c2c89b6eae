import { open } from "node:fs/promises";
import { FILE_TYPES, type FileType } from "@tribal-news/contract";
import { fileTypeFromFile } from "file-type";
import { cutShort, heicRefused, wrongType } from "./refusals";

const BLOCK_BYTES = 64 * 1024;
const END_MARK = "%%EOF";
const OBJECT_MARK = " 0 obj";

/**
 * A whole PDF has an end mark after its last object. Scanners pad the end, and a PDF saved for the
 * web has a second mark near its start, so neither "ends with" nor "contains" would do.
 */
async function isWholePdf(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const buffer = Buffer.alloc(BLOCK_BYTES + OBJECT_MARK.length);
    for (let end = (await file.stat()).size; end > 0; end -= BLOCK_BYTES) {
      const { bytesRead } = await file.read({ buffer, position: Math.max(0, end - BLOCK_BYTES) });
      const block = buffer.subarray(0, bytesRead);
      const [endAt, objectAt] = [block.lastIndexOf(END_MARK), block.lastIndexOf(OBJECT_MARK)];
      if (endAt !== objectAt) return endAt > objectAt;
    }
    return false;
  } finally {
    await file.close();
  }
}

/** Reads a file's type from its bytes, and refuses any that is not accepted. */
export async function acceptedTypeOf(path: string): Promise<FileType> {
  const found = (await fileTypeFromFile(path))?.mime.replace("apng", "png");
  if (found?.startsWith("image/hei")) throw heicRefused();
  const mime = FILE_TYPES.find((type) => type === found);
  if (!mime) throw wrongType();
  if (mime === "application/pdf" && !(await isWholePdf(path))) throw cutShort("PDF");
  return mime;
}
