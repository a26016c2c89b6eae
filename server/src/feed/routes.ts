import { gunzipSync } from "node:zlib";
import { feedPageSchema, feedQuerySchema, HOUR } from "@tribal-news/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Routes } from "../http/routes";
import { FeedCache, type PackedPage } from "./cache";
import { clearPastEntries } from "./shelves";

const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;

function sendPage({ headers }: FastifyRequest, reply: FastifyReply, page: PackedPage): void {
  // A browser may keep a guest's page. An account's must not outlive sign-out on a shared computer.
  const keeping = headers.authorization === undefined ? "private, no-cache" : "private, no-store";
  reply
    .header("cache-control", keeping)
    .header("vary", "Authorization, Accept-Encoding")
    .header("etag", page.etag);
  if (headers["if-none-match"]?.includes(page.etag.slice("W/".length))) {
    reply.status(304).send();
    return;
  }
  reply.header("content-type", "application/json; charset=utf-8");
  if (TAKES_GZIP.test(headers["accept-encoding"] ?? "")) {
    reply.header("content-encoding", "gzip").send(page.gzipped);
  } else {
    reply.send(gunzipSync(page.gzipped));
  }
}

export const feedRoutes: Routes = async (app) => {
  const { db } = app.store;
  const cache = new FeedCache(db);
  const versionQuery = db.selectFrom("community").select("feedVersion").compile();
  const readVersion = async (): Promise<number> =>
    (await db.executeQuery(versionQuery)).rows[0]?.feedVersion ?? 0;

  app.jobs.every(HOUR, "clear past events and jobs", () => clearPastEntries(app.store));

  app.get(
    "/feed",
    {
      config: { access: "reader" },
      compress: false,
      schema: { querystring: feedQuerySchema, response: { 200: feedPageSchema } },
    },
    async (request, reply) => {
      const version = request.feedVersion ?? (await readVersion());
      sendPage(request, reply, await cache.get(version, request.reader, request.query));
      return reply;
    },
  );
};
