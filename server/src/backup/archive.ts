import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { Header, Parser } from "tar";

export interface Entry {
  path: string;
  bytes: Buffer;
}

const CHECKSUMS = "SHA256SUMS";
const BLOCK = 512;
/** Far above any file or page of records that a backup holds. Each entry is read into memory. */
const MAX_ENTRY_BYTES = 512 * 1024 * 1024;

export const damaged = (why: string): Error =>
  new Error(`This backup is damaged, or is not a backup: ${why}. Nothing was restored.`);

const checksumLine = ({ path, bytes }: Entry): string =>
  `${createHash("sha256").update(bytes).digest("hex")}  ${path}\n`;

function* tarBlocks({ path, bytes }: Entry): Generator<Buffer> {
  const header = Buffer.alloc(BLOCK);
  const size = bytes.length;
  new Header({ path, size, type: "File", mode: 0o600, mtime: new Date() }).encode(header);
  yield* [header, bytes, Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK)];
}

/** Streams the entries into a new gzipped tar file, and ends it with their checksums. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  async function* blocks(): AsyncGenerator<Buffer> {
    let checksums = "";
    for await (const entry of entries) {
      checksums += checksumLine(entry);
      yield* tarBlocks(entry);
    }
    yield* tarBlocks({ path: CHECKSUMS, bytes: Buffer.from(checksums) });
    yield Buffer.alloc(2 * BLOCK);
  }
  // Most of the bytes are photos and PDFs, which a higher level would only take longer over.
  const gzip = createGzip({ level: 1, chunkSize: 256 * 1024 });
  await pipeline(blocks, gzip, createWriteStream(file, { flags: "wx", mode: 0o600, flush: true }));
}

async function* tarEntries(file: string): AsyncGenerator<Entry> {
  const ready: Entry[] = [];
  let fault: Error | undefined;
  const parser = new Parser({
    strict: true,
    onReadEntry(entry) {
      if (entry.type !== "File" || entry.size > MAX_ENTRY_BYTES) {
        fault ??= new Error(`${entry.path} does not belong in it`);
      }
      const chunks: Buffer[] = [];
      entry.on("data", (chunk) => chunks.push(chunk));
      entry.on("end", () => ready.push({ path: entry.path, bytes: Buffer.concat(chunks) }));
    },
  }).on("error", (error: Error) => (fault ??= error));

  const gunzip = createGunzip({ chunkSize: 256 * 1024 });
  const source = createReadStream(file).on("error", (error) => gunzip.destroy(error));
  try {
    for await (const chunk of source.pipe(gunzip)) {
      parser.write(chunk);
      if (fault) throw fault;
      yield* ready.splice(0);
    }
  } catch (error) {
    throw "syscall" in (error as Error) ? error : damaged((error as Error).message);
  } finally {
    source.destroy();
  }
}

/** Yields each entry in turn. Only a reader that gets to the end knows that they were whole. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  let computed = "";
  let stated: string | undefined;
  for await (const entry of tarEntries(file)) {
    if (entry.path === CHECKSUMS) {
      stated = entry.bytes.toString();
    } else {
      computed += checksumLine(entry);
      yield entry;
    }
  }
  if (stated !== computed) throw damaged("its checksums do not match");
}
