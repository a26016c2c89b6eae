import { feedPageSchema, feedQuerySchema, HOUR, pageOf, postSchema } from "@tribal-news/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import { sendPacked } from "../http/packed";
import type { Routes } from "../http/routes";
import { FeedCache, type PackedPage } from "./cache";
import { clearPastEntries } from "./shelves";

function sendPage({ headers }: FastifyRequest, reply: FastifyReply, page: PackedPage): void {
  // A browser may keep a guest's page. An account's must not outlive sign-out on a shared computer.
  const keeping = headers.authorization === undefined ? "private, no-cache" : "private, no-store";
  reply.header("cache-control", keeping).header("vary", "Authorization, Accept-Encoding");
  sendPacked(reply, "application/json; charset=utf-8", page);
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

  app.get(
    "/alerts",
    {
      config: { access: "reader" },
      compress: false,
      schema: { response: { 200: pageOf(postSchema) } },
    },
    async (request, reply) => {
      const version = request.feedVersion ?? (await readVersion());
      sendPage(request, reply, await cache.get(version, request.reader, { alertsOnly: true }));
      return reply;
    },
  );
};
