// The phone's file system, in memory.
const { Buffer } = require("node:buffer");
const { request } = require("node:http");
const { clientFor } = require("../../../server/test/support/client");
const { isAndroid, nativeModule } = require("./module");

/** Every file on the phone, by address. */
const stored = new Map();
const folders = new Set(["file:///cache", "file:///documents"]);
const downloads = new Map();
const isUnder = (folder) => (uri) => uri === folder || uri.startsWith(`${folder}/`);
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

function write(uri, bytes) {
  if (!folders.has(parentOf(uri))) throw new Error(`No folder for ${uri}`);
  stored.set(uri, bytes);
}

class Entry {
  constructor(uri) {
    this.given = uri.replace(/\/$/, "");
  }
  get path() {
    // Android hands the address to java.net.URI, which is stricter than the URL that built it.
    if (isAndroid && /[[\]|^{}" ]/.test(this.given))
      throw new Error(`Illegal character in path: ${this.given}`);
    return this.given;
  }
  validatePath() {}
  get exists() {
    return stored.has(this.path) || folders.has(this.path);
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const all of [stored, folders])
      [...all.keys()].filter(isUnder(this.path)).forEach((uri) => all.delete(uri));
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${this.path}/`;
  }
  info() {
    return { modificationTime: [...folders].indexOf(this.path) };
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!intermediates && !folders.has(parentOf(this.path))) throw new Error("No parent folder");
    for (let uri = this.path; !folders.has(uri); uri = parentOf(uri)) folders.add(uri);
  }
  listAsRecords() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...folders, ...stored.keys()]
      .filter((uri) => parentOf(uri) === this.path)
      .map((uri) => ({ uri, isDirectory: folders.has(uri) }));
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return this.path;
  }
  get size() {
    return stored.get(this.path)?.length ?? 0;
  }
  get contentUri() {
    return isAndroid ? this.path.replace("file://", "content://app") : undefined;
  }
  async bytes() {
    return Uint8Array.from(stored.get(this.path));
  }
  async base64() {
    return stored.get(this.path).toString("base64");
  }
  moveSync({ path, exists }, { overwrite } = {}) {
    if (exists && !overwrite) throw new Error(`${path} already exists`);
    write(path, stored.get(this.path));
    stored.delete(this.path);
    this.given = path;
  }
}

class FileSystemUploadTask extends globalThis.expo.SharedObject {
  /** Resolves whatever the status. */
  async start(url, file, { headers, parameters }) {
    if (!file.exists) throw new Error("Unable to upload a file: File does not exist");
    const cancelled = new Promise((_, reject) => (this.stop = reject));
    const client = clientFor(new URL(url).origin);
    const sending = client.sendFile(stored.get(file.path), parameters.name, headers);
    const { status, bytes } = await Promise.race([sending, cancelled]);
    return { status, body: bytes.toString(), headers: {} };
  }
  cancel() {
    this.stop(new Error("Upload was cancelled"));
  }
}

/** As on Android, it writes straight to the destination, and leaves whatever came before a failure. */
function downloadFileAsync(url, { path }, { headers }, uuid) {
  return new Promise((resolve, reject) => {
    const call = request(url, { headers }, (reply) => {
      if (reply.statusCode >= 300) {
        reply.resume();
        const status = `status${isAndroid ? ":" : ""} ${reply.statusCode}`;
        return reject(new Error(`Unable to download a file: response has ${status}`));
      }
      write(path, Buffer.alloc(0));
      reply.on("error", reject).on("end", () => resolve(path));
      reply.on("data", (chunk) => {
        if (call.destroyed || !stored.has(path)) return;
        write(path, Buffer.concat([stored.get(path), chunk]));
        const totalBytes = Number(reply.headers["content-length"] ?? -1);
        const data = { bytesWritten: stored.get(path).length, totalBytes };
        native.emit("downloadProgress", { uuid, data });
      });
    });
    downloads.set(uuid, call);
    call.on("error", reject).end();
  });
}

const native = nativeModule({
  cacheDirectory: "file:///cache/",
  documentDirectory: "file:///documents/",
  FileSystemDirectory,
  FileSystemFile,
  FileSystemUploadTask,
  downloadFileAsync,
  cancelDownloadAsync: (uuid) => void downloads.get(uuid).destroy(new Error("Cancelled")),
});

module.exports = { __esModule: true, default: native, stored };
