import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import type { FileKind, FileStore, Place } from "./files.types";

// How both phones word a refused download, which is all that they tell of it.
const REFUSED = /response has status:? (\d{3})/;

const rootOf = (kind: FileKind): Directory =>
  new Directory(kind === "photos" ? Paths.cache : Paths.document, kind);
// A file keeps its own name, inside a folder of its own, because sharing shows that name. Expo's
// own joining leaves `[`, `]` and `|` unescaped, which Android refuses.
const fileAt = ({ kind, owner, key, name }: Place): File =>
  new File(new Directory(rootOf(kind), owner, key).uri + encodeURIComponent(name));
const arrivingFor = (owner: string): Directory => new Directory(Paths.cache, "arriving", owner);
const entriesOf = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : []);

function makeFolder(folder: Directory): void {
  folder.create({ intermediates: true, idempotent: true });
}

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: FileStore = {
  async find(place) {
    const file = fileAt(place);
    return file.exists ? file.uri : null;
  },

  async download(place, { url, headers, signal, onProgress, isExpected }) {
    // Android writes straight to the destination, so a failure would leave part of a file there.
    const partial = (): File => new File(arrivingFor(place.owner), name);
    const name = randomUUID();
    makeFolder(arrivingFor(place.owner));
    try {
      const arrived = await File.downloadFileAsync(url, partial(), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
      });
      if (!(await isExpected(arrived)) || signal.aborted) return 0;
      makeFolder(fileAt(place).parentDirectory);
      arrived.moveSync(fileAt(place), { overwrite: true });
      return 200;
    } catch (error) {
      return Number(REFUSED.exec((error as Error).message)?.[1] ?? 0);
    } finally {
      erase(partial());
    }
  },

  upload: ({ uri, name, mime }, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: mime,
      parameters: { name },
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    }),

  keys: async (kind, owner) =>
    entriesOf(new Directory(rootOf(kind), owner))
      .map((folder) => ({ key: folder.name, at: folder.info().modificationTime ?? 0 }))
      .sort((a, b) => a.at - b.at)
      .map(({ key }) => key),

  async remove(kind, owner, keys) {
    for (const key of keys) erase(new Directory(rootOf(kind), owner, key));
  },

  async removeAllBut(...owners) {
    const roots = [rootOf("photos"), rootOf("documents"), arrivingFor("anyone").parentDirectory];
    for (const entry of roots.flatMap(entriesOf)) if (!owners.includes(entry.name)) entry.delete();
  },

  discard(uri) {
    if (uri.startsWith(Paths.cache.uri)) erase(new File(uri));
  },
};
