// The phone's file system, in memory. It fails where the real one does, in Android's words.
const { Buffer } = require("node:buffer");
const { request } = require("node:http");
const { clientFor } = require("../../server/test/support/client");

const stored = new Map();
const folders = new Set(["file:///cache", "file:///documents"]);
const isUnder = (folder) => (uri) => uri === folder || uri.startsWith(`${folder}/`);
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

function write(uri, bytes) {
  if (!folders.has(parentOf(uri))) throw new Error(`No folder for ${uri}`);
  stored.set(uri, bytes);
}

class Entry {
  constructor(first, ...names) {
    this.uri = [first.uri ?? first, ...names.map(encodeURIComponent)].join("/");
  }
  get name() {
    return decodeURIComponent(this.uri.split("/").pop());
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  get exists() {
    return stored.has(this.uri) || folders.has(this.uri);
  }
  info() {
    return { modificationTime: [...folders].indexOf(this.uri) };
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const all of [stored, folders])
      [...all.keys()].filter(isUnder(this.uri)).forEach((uri) => all.delete(uri));
  }
}

class Directory extends Entry {
  create() {
    for (let uri = this.uri; !folders.has(uri); uri = parentOf(uri)) folders.add(uri);
  }
  list() {
    const inside = (all) => [...all.keys()].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...inside(folders).map((uri) => new Directory(uri)),
      ...inside(stored).map((uri) => new File(uri)),
    ];
  }
}

class File extends Entry {
  get size() {
    return stored.get(this.uri)?.length ?? 0;
  }
  get contentUri() {
    return this.uri.replace("file://", "content://app");
  }
  arrayBuffer = async () => Uint8Array.from(stored.get(this.uri)).buffer;
  base64 = async () => stored.get(this.uri).toString("base64");
  moveSync({ uri }) {
    write(uri, stored.get(this.uri));
    stored.delete(this.uri);
    this.uri = uri;
  }

  /** Resolves whatever the status, as the real one does. */
  async upload(url, { headers, parameters, signal, onProgress }) {
    const aborted = new Promise((_, reject) => signal.addEventListener("abort", reject));
    const sending = clientFor(new URL(url).origin).sendFile(
      stored.get(this.uri),
      parameters.name,
      headers,
    );
    const { status, bytes } = await Promise.race([sending, aborted]);
    onProgress({ bytesSent: this.size, totalBytes: this.size });
    return { status, body: bytes.toString(), headers: {} };
  }

  /** Writes straight to the destination, and leaves there whatever came before a failure. */
  static downloadFileAsync(url, { uri }, { headers, signal, onProgress }) {
    return new Promise((resolve, reject) => {
      const call = request(url, { headers }, (reply) => {
        if (reply.statusCode >= 300) {
          reply.resume();
          return reject(
            new Error(`Unable to download a file: response has status: ${reply.statusCode}`),
          );
        }
        write(uri, Buffer.alloc(0));
        reply.on("error", reject).on("end", () => resolve(new File(uri)));
        reply.on("data", (chunk) => {
          if (signal.aborted || !stored.has(uri)) return;
          write(uri, Buffer.concat([stored.get(uri), chunk]));
          onProgress({
            bytesWritten: stored.get(uri).length,
            totalBytes: Number(reply.headers["content-length"] ?? -1),
          });
        });
      });
      signal.addEventListener("abort", () => call.destroy(new Error("The operation was aborted.")));
      call.on("error", reject).end();
    });
  }
}

module.exports = {
  File,
  Directory,
  Paths: { cache: new Directory("file:///cache"), document: new Directory("file:///documents") },
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
  /** Every file on the phone, by address. */
  stored,
};
