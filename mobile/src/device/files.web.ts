import axios from "axios";
import type { FileKind, FileStore, Place } from "./files.types";

const ROOT = "files:";
const addresses = new Map<string, { cache: string; key: string; uri: string }>();

const cacheName = (kind: FileKind, owner: string): string => `${ROOT}${owner}:${kind}`;
const pathOf = ({ key, name }: Place): string => `/${key}/${encodeURIComponent(name)}`;
const idOf = (place: Place): string => cacheName(place.kind, place.owner) + pathOf(place);
const keyIn = ({ url }: Request): string => new URL(url).pathname.split("/")[1] ?? "";

function addressFor(place: Place, blob: Blob): string {
  const entry = addresses.get(idOf(place)) ?? {
    cache: cacheName(place.kind, place.owner),
    key: place.key,
    uri: URL.createObjectURL(blob),
  };
  addresses.set(idOf(place), entry);
  return entry.uri;
}

function revoke(isGone: (cache: string, key: string) => boolean): void {
  for (const [id, { cache, key, uri }] of addresses) {
    if (!isGone(cache, key)) continue;
    URL.revokeObjectURL(uri);
    addresses.delete(id);
  }
}

/** Files live in the browser's Cache Storage, apart from the service worker's app shell. */
export const files: FileStore = {
  async find(place) {
    const known = addresses.get(idOf(place));
    if (known) return known.uri;
    const kept = await caches.match(pathOf(place), {
      cacheName: cacheName(place.kind, place.owner),
    });
    return kept ? addressFor(place, await kept.blob()) : null;
  },

  async download(place, { url, headers, signal, onProgress, isExpected }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: "blob",
      validateStatus: null,
      onDownloadProgress: ({ loaded, total = 0 }) => onProgress(loaded, total),
    });
    if (status !== 200) return status;
    if (!(await isExpected(data)) || signal.aborted) return 0;
    addressFor(place, data);
    const cache = await caches.open(cacheName(place.kind, place.owner));
    // With no room to keep it, the file still serves until the page closes.
    await cache.put(pathOf(place), new Response(data)).catch(() => {});
    return 200;
  },

  async upload({ uri, name }, { url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append("name", name);
    form.append("file", await (await fetch(uri)).blob());
    const { status, data } = await axios.post<string>(url, form, {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ loaded, total = 0 }) => onProgress(loaded, total),
    });
    return { status, body: data };
  },

  async keys(kind, owner) {
    const cache = await caches.open(cacheName(kind, owner));
    return [...new Set((await cache.keys()).map(keyIn))];
  },

  async remove(kind, owner, keys) {
    revoke((cache, key) => cache === cacheName(kind, owner) && keys.includes(key));
    const cache = await caches.open(cacheName(kind, owner));
    for (const entry of await cache.keys())
      if (keys.includes(keyIn(entry))) await cache.delete(entry);
  },

  async removeAllBut(...owners) {
    const isOthers = (name: string): boolean =>
      name.startsWith(ROOT) && !owners.some((owner) => name.startsWith(`${ROOT}${owner}:`));
    revoke(isOthers);
    for (const name of await caches.keys()) if (isOthers(name)) await caches.delete(name);
  },

  discard: (uri) => URL.revokeObjectURL(uri),
};
