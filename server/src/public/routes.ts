import {
  type Community,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  SECOND,
  z,
} from "@tribal-news/contract";
import type { FastifyReply } from "fastify";
import { loadCommunity } from "../community/queries";
import { buildFeedPage } from "../feed/page";
import { crowdCache } from "../http/crowdCache";
import { bytesHeldBy, pack, type Packed, sendPacked } from "../http/packed";
import { notFound } from "../http/refusal";
import type { Routes } from "../http/routes";
import { findVisiblePost } from "../posts/queries";
import { loadAlertMessages } from "./alertMessages";
import { eventFile, eventsFeed } from "./calendar";
import { alertsFeed, capMessage } from "./cap";
import { frontPage, missingPage } from "./frontPage";
import { postPage } from "./postPage";
import { loadListedAlerts, loadListedEvents, loadStripAlerts } from "./queries";
import { PAGE_POLICY } from "./style";

const HTML = "text/html";
const CALENDAR = "text/calendar";
const ATOM = "application/atom+xml";
const CAP = "application/cap+xml";

const PUBLIC_HEADERS = {
  // A copy may be kept but is checked each time: an old page must never stand in for a new alert.
  "cache-control": "public, no-cache",
  "content-security-policy": PAGE_POLICY,
  "referrer-policy": "no-referrer",
  vary: "Accept-Encoding",
};

const OPEN = { config: { access: "open" }, compress: false } as const;

type Make = (community: Community) => Promise<string | null>;

export const publicRoutes: Routes = async (app) => {
  const { db } = app.store;
  const shared = crowdCache<Packed | null>(db, { bytesOf: bytesHeldBy, maxAge: SECOND });
  // The calendar is slow to write and tells no time of its own, so it lasts as long as a feed page.
  const calendars = crowdCache<Packed>(db, { bytesOf: bytesHeldBy });
  const community = async (): Promise<Community> => ({
    ...(await loadCommunity(db)),
    publicUrl: app.publicUrl(),
  });

  const find = (key: string, make: Make): Promise<Packed | null> =>
    shared(key, async () => {
      const text = await make(await community());
      return text === null ? null : pack(text);
    });

  function send(reply: FastifyReply, type: string, packed: Packed | null): FastifyReply {
    if (!packed) throw notFound();
    return sendPacked(reply.headers(PUBLIC_HEADERS), `${type}; charset=utf-8`, packed);
  }

  for (const path of ["/public", "/public/"]) {
    const schema = { querystring: pageQuerySchema, produces: [HTML], hide: path !== "/public" };
    app.get(path, { ...OPEN, schema }, async ({ query }, reply) => {
      const page = await find(`front ${query.cursor ?? ""}`, async (nation) => {
        const feed = await buildFeedPage(db, null, query, Date.now());
        return frontPage({ ...feed, alerts: await loadStripAlerts(db) }, nation);
      });
      return send(reply, HTML, page);
    });
  }

  // Any id is let in, so that a link which was cut short gets a page too.
  app.get(
    "/public/posts/:id",
    { ...OPEN, schema: { params: z.object({ id: z.string() }), produces: [HTML] } },
    async ({ params }, reply) => {
      const { data: id } = idSchema.safeParse(params.id);
      const page = await find(`post ${id}`, async (nation) => {
        const post = id && (await findVisiblePost(db, null, id));
        return post ? postPage(post, await loadStripAlerts(db), nation) : null;
      });
      if (page) return send(reply, HTML, page);
      const missing: Make = async (nation) => missingPage(await loadStripAlerts(db), nation);
      return send(reply.status(404), HTML, await find("missing", missing));
    },
  );

  app.get("/public/events.ics", { ...OPEN, schema: { produces: [CALENDAR] } }, async (_, reply) => {
    const make = async (): Promise<Packed> =>
      pack(eventsFeed(await loadListedEvents(db), await community()));
    return send(reply, CALENDAR, await calendars("events", make));
  });

  app.get("/public/alerts.atom", { ...OPEN, schema: { produces: [ATOM] } }, async (_, reply) => {
    const make: Make = async (nation) =>
      alertsFeed((await loadAlertMessages(db, await loadListedAlerts(db))).flat(), nation);
    return send(reply, ATOM, await find("alerts", make));
  });

  app.get(
    "/public/alerts/:id/:messageId",
    {
      ...OPEN,
      schema: { params: idParamsSchema.extend({ messageId: idSchema }), produces: [CAP] },
    },
    async ({ params: { id, messageId } }, reply) => {
      const file = await find(`cap ${id} ${messageId}`, async (nation) => {
        const post = await findVisiblePost(db, null, id);
        const [messages = []] = await loadAlertMessages(db, post ? [post] : []);
        const place = messages.findIndex((each) => each.id === messageId);
        const message = messages[place];
        return message ? capMessage(message, messages.slice(0, place), nation) : null;
      });
      return send(reply, CAP, file);
    },
  );

  app.get(
    "/posts/:id/event.ics",
    { config: { access: "reader" }, schema: { params: idParamsSchema, produces: [CALENDAR] } },
    async ({ reader, params }, reply) => {
      const post = await findVisiblePost(db, reader, params.id);
      if (!post?.eventStart) throw notFound();
      return reply
        .type(`${CALENDAR}; charset=utf-8`)
        .header("content-disposition", 'attachment; filename="event.ics"')
        .send(eventFile(post, await community()));
    },
  );
};
