import { FILE_TYPES, type FileType } from "@tribal-news/contract";
import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync } from "expo-image-picker";
import { strings } from "../i18n/en";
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
export const isOfType = (mime: string, accepts: Accepts): boolean =>
  TYPES[accepts].some((type) => type === mime);

export function checkType(mime: string, accepts: Accepts): void {
  if (isOfType(mime, accepts)) return;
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
