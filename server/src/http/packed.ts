import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gunzipSync, gzip } from "node:zlib";
import type { FastifyReply } from "fastify";

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

const compress = promisify(gzip);

/** A reply made once for many. Only the compressed bytes are kept, since nearly every client takes them. */
export interface Packed {
  gzipped: Buffer;
  etag: string;
}

export async function pack(text: string): Promise<Packed> {
  // From the content, so that a change for other readers does not cost this one a download.
  const etag = `W/"${createHash("sha1").update(text).digest("base64url")}"`;
  return { gzipped: await compress(text), etag };
}

/** zlib hands back a view of a larger block, all of which stays in memory. */
export const bytesHeldBy = (packed: Packed | null): number =>
  packed?.gzipped.buffer.byteLength ?? 0;

/** For a route with `compress: false`. The caller sets `Cache-Control` and `Vary`. */
export function sendPacked(reply: FastifyReply, type: string, packed: Packed): FastifyReply {
  const { headers } = reply.request;
  reply.header("etag", packed.etag);
  const isHeld = headers["if-none-match"]?.includes(packed.etag.slice("W/".length));
  if (isHeld && reply.statusCode === 200) return reply.status(304).send();
  reply.header("content-type", type);
  return TAKES_GZIP.test(headers["accept-encoding"] ?? "")
    ? reply.header("content-encoding", "gzip").send(packed.gzipped)
    : reply.send(gunzipSync(packed.gzipped));
}
