import { Buffer } from "node:buffer";
import { getDocumentAsync } from "expo-document-picker";
import { stored } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

export const PDF = Buffer.from(
  "%PDF-1.4\n1 0 obj\n<< >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n",
);
/** A green picture of 24 × 16 pixels. */
export const JPEG = Buffer.from(
  "/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////2wBDAf//////////////////////////////////////////////////////////////////////////////////////wAARCAAQABgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAH/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCACAAP/9k=",
  "base64",
);

let picks = 0;

function copyOf(bytes) {
  const uri = `file:///cache/picked-${++picks}`;
  stored.set(uri, bytes);
  return uri;
}

/** Says what the person will choose the next time that the file picker opens. */
export function willPickFile({
  bytes = PDF,
  name = "Notice.pdf",
  mimeType = "application/pdf",
  size = bytes.length,
} = {}) {
  getDocumentAsync.mockImplementationOnce(async () => ({
    canceled: false,
    assets: [{ uri: copyOf(bytes), name, mimeType, size }],
  }));
}

/** The same for the photo picker. */
export function willPickPhotos(...photos) {
  const assetOf = ({
    bytes = JPEG,
    name = "photo.jpg",
    mimeType = "image/jpeg",
    size = bytes.length,
  }) => ({
    uri: copyOf(bytes),
    fileName: name,
    mimeType,
    fileSize: size,
  });
  launchImageLibraryAsync.mockImplementationOnce(async () => ({
    canceled: false,
    assets: photos.map(assetOf),
  }));
}
