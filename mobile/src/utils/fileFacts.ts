import type { StoredFile } from "@tribal-news/contract";
import { strings } from "../i18n/en";
import { dotted } from "./text";

const KILOBYTE = 1024;

/** Rounds up, so that a file just over a limit never reads as the limit itself. */
export function fileSize(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  if (kilobytes < 1000) return strings.media.kilobytes(String(kilobytes));
  return strings.media.megabytes(String(Math.ceil((kilobytes / KILOBYTE) * 10) / 10));
}

/** "PDF · 1.2 MB" */
export const fileFacts = ({ mime, size }: StoredFile): string =>
  dotted(strings.media.types[mime], fileSize(size));
