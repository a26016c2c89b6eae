import type { FastifyInstance } from "fastify";

// Constants, because helmet on every reply costs the feed half as much CPU again.
const API_HEADERS = {
  "cache-control": "private, no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
};

/** The safe headers that every reply starts with. Pages and files replace the ones that differ. */
export function setDefaultHeaders(app: FastifyInstance): void {
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
}
