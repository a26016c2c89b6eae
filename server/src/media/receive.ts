import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import type { MultipartFile } from "@fastify/multipart";
import { MAX_FILE_BYTES } from "@tribal-news/contract";
import type { FastifyRequest } from "fastify";
import { invalid, Refusal } from "../http/refusal";
import { MEGABYTE, tooLarge } from "./refusals";

const STALL_MS = 60_000;
const ONE_FILE = 'Send one file, as the multipart field "file".';

export interface Received {
  name: string;
  digest: string;
}

async function save({ file }: MultipartFile, path: string): Promise<string> {
  const hash = createHash("sha256");
  async function* watch(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let size = 0;
    for await (const chunk of chunks) {
      size += chunk.length;
      if (size > MAX_FILE_BYTES) throw tooLarge();
      hash.update(chunk);
      yield chunk;
    }
    if (size === 0) throw invalid({ file: "This file is empty." });
  }
  await pipeline(file, watch, createWriteStream(path));
  return hash.digest("base64url");
}

async function readParts(request: FastifyRequest, path: string): Promise<Received> {
  // One byte over the limit gets through, so that `save` refuses without waiting for the rest.
  const limits = { fileSize: MAX_FILE_BYTES + 1, parts: 10, fieldSize: 4096 };
  let received: Received | undefined;
  let givenName: string | undefined;
  for await (const part of request.parts({ limits })) {
    if (part.type === "field") {
      // React Native percent-encodes a part's own file name, so the app sends the real one apart.
      if (part.fieldname === "name" && typeof part.value === "string") givenName = part.value;
    } else if (part.fieldname === "file" && !received) {
      received = { name: part.filename ?? "", digest: await save(part, path) };
    } else {
      throw invalid({ file: ONE_FILE });
    }
  }
  if (!received) throw invalid({ file: ONE_FILE });
  return { ...received, name: givenName ?? received.name };
}

/** Streams the request's file to `path`. */
export async function receiveFile(request: FastifyRequest, path: string): Promise<Received> {
  if (!request.isMultipart()) throw invalid({ file: ONE_FILE });
  if (Number(request.headers["content-length"]) > MAX_FILE_BYTES + MEGABYTE) throw tooLarge();
  const stall = setTimeout(() => request.raw.destroy(), STALL_MS);
  const reading = readParts(request, path);
  request.raw.on("data", () => stall.refresh());
  try {
    return await reading;
  } catch (error) {
    // A sender that is still sending reads no reply until the rest has been taken from it.
    request.raw.unpipe().resume();
    const isDiskError = (error as NodeJS.ErrnoException).syscall?.match(/^(open|write)/);
    if (error instanceof Refusal || isDiskError) throw error;
    throw invalid({ file: "The file was cut short on its way here. Send it again." });
  } finally {
    clearTimeout(stall);
  }
}
