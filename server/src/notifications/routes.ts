import {
  doneSchema,
  idParamsSchema,
  type InboxItem,
  inboxItemSchema,
  inboxPageSchema,
  noticeInputSchema,
  pageQuerySchema,
  readAllInputSchema,
  toIso,
} from "@tribal-news/contract";
import { readCursor } from "../db/paging";
import type { Db } from "../db/schema";
import { accountOf } from "../http/access";
import { crowdCache } from "../http/crowdCache";
import { notFound } from "../http/refusal";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { alertMailRoutes } from "../mail/routes";
import { findEntry, inboxReader } from "./inbox";
import { loadInboxItems } from "./items";
import { sendNotice } from "./notices";
import { markRead, markReadThrough, type ReadMarks, readMarksFinder } from "./readMarks";

async function loadItem(db: Db, id: string): Promise<InboxItem> {
  const [item] = await loadInboxItems(db, [id]);
  if (!item) throw notFound();
  return item;
}

const marked = (item: InboxItem, marks: ReadMarks): InboxItem => ({
  ...item,
  readAt: toIso(marks.readAt({ id: item.id, sentAt: Date.parse(item.sentAt) })),
});

export const notificationRoutes: Routes = async (app) => {
  const { db } = app.store;
  const sharedItems = crowdCache<InboxItem[]>(db);
  const inbox = inboxReader(db);
  const findMarks = readMarksFinder(db);
  await app.register(alertMailRoutes);

  app.get(
    "/notifications",
    {
      config: { access: "reader" },
      schema: { querystring: pageQuerySchema, response: { 200: inboxPageSchema } },
    },
    async ({ reader, query, feedVersion }) => {
      const page = await inbox.page(reader, readCursor(query.cursor));
      const ids = page.items.map(({ id }) => id);
      const items = await sharedItems(ids.join(), () => loadInboxItems(db, ids), feedVersion);
      if (!reader) return { ...page, items, unread: 0 };
      const marks = await findMarks(reader.id, page.items);
      return {
        ...page,
        items: items.map((item) => marked(item, marks)),
        unread: await inbox.countUnread(reader, marks.readThrough),
      };
    },
  );

  app.post(
    "/notifications/:id/read",
    { schema: { params: idParamsSchema, response: { 200: inboxItemSchema } } },
    async (request) => {
      const account = accountOf(request);
      const item = await app.store.write(async (tx) => {
        if (!(await findEntry(tx, account, request.params.id))) throw notFound();
        await markRead(tx, account.id, request.params.id);
        return loadItem(tx, request.params.id);
      });
      return marked(item, await findMarks(account.id, [item]));
    },
  );

  app.post(
    "/notifications/read-all",
    { schema: { body: readAllInputSchema, response: { 200: doneSchema } } },
    async (request) => {
      const account = accountOf(request);
      const { throughId } = request.body;
      const newest = throughId
        ? await findEntry(db, account, throughId)
        : (await inbox.page(account, null)).items[0];
      if (newest) await app.store.write((tx) => markReadThrough(tx, account.id, newest.sentAt));
      else if (throughId) throw notFound();
      return { ok: true } as const;
    },
  );

  app.post(
    "/admin/notifications",
    { schema: { body: noticeInputSchema, response: { 200: inboxItemSchema } } },
    (request) => writeOnce(request, async (tx) => loadItem(tx, await sendNotice(tx, request.body))),
  );
};
