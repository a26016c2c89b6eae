import { feedPageSchema, feedQuerySchema, HOUR, pageOf, postSchema } from "@tribal-news/contract";
import type { FastifyReply } from "fastify";
import { postKeys } from "../audience";
import { crowdCache } from "../http/crowdCache";
import { bytesHeldBy, pack, type Packed, sendPacked } from "../http/packed";
import type { Routes } from "../http/routes";
import { buildAlertsPage, buildFeedPage } from "./page";
import { reindexPosts } from "./reindex";
import { clearPastEntries } from "./shelves";

const FOR_READERS = { config: { access: "reader" }, compress: false } as const;

export const feedRoutes: Routes = async (app) => {
  const { db } = app.store;
  const pages = crowdCache<Packed>(db, { bytesOf: bytesHeldBy });

  /** Nothing in a page is personal, so readers with the same groups get the same bytes. */
  async function sendPage(
    reply: FastifyReply,
    name: string,
    build: (now: number) => Promise<object>,
  ): Promise<void> {
    const { reader, feedVersion } = reply.request;
    const page = await pages(
      `${postKeys(reader).join()} ${name}`,
      async (now) => pack(JSON.stringify(await build(now))),
      feedVersion,
    );
    // A browser may keep a guest's page. An account's must not outlive sign-out on a shared computer.
    reply.header("cache-control", reader ? "private, no-store" : "private, no-cache");
    reply.header("vary", "Authorization, Accept-Encoding");
    await sendPacked(reply, "application/json; charset=utf-8", page);
  }

  app.jobs.every(HOUR, "clear past events and jobs", () => clearPastEntries(app.store));
  app.jobs.every(HOUR, "index posts again after an upgrade", () => reindexPosts(app));

  app.get(
    "/feed",
    { ...FOR_READERS, schema: { querystring: feedQuerySchema, response: { 200: feedPageSchema } } },
    ({ reader, query }, reply) =>
      sendPage(reply, JSON.stringify(query), (now) => buildFeedPage(db, reader, query, now)),
  );

  app.get(
    "/alerts",
    { ...FOR_READERS, schema: { response: { 200: pageOf(postSchema) } } },
    ({ reader }, reply) => sendPage(reply, "alerts", (now) => buildAlertsPage(db, reader, now)),
  );
};
