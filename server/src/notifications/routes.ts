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
import type { Reader } from "../audience";
import { readCursor } from "../db/paging";
import type { Db } from "../db/schema";
import { accountOf } from "../http/access";
import { notFound } from "../http/refusal";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { findEntry } from "./entries";
import { inboxReader } from "./inbox";
import { loadInboxItems } from "./items";
import { sendNotice } from "./notices";
import { markRead, markReadThrough, readMarksFinder } from "./readMarks";

async function loadItem(db: Db, reader: Reader, id: string): Promise<InboxItem> {
  const [item] = await loadInboxItems(db, reader, [{ id }]);
  if (!item) throw notFound();
  return item;
}

export const notificationRoutes: Routes = async (app) => {
  const { db } = app.store;
  const readInbox = inboxReader(db);
  const findMarks = readMarksFinder(db);

  app.get(
    "/notifications",
    {
      config: { access: "reader" },
      schema: { querystring: pageQuerySchema, response: { 200: inboxPageSchema } },
      // Items are built field by field, and checking them again would cost a crowd more than the queries.
      serializerCompiler: () => JSON.stringify,
    },
    (request) => readInbox(request, readCursor(request.query.cursor)),
  );

  app.post(
    "/notifications/:id/read",
    { schema: { params: idParamsSchema, response: { 200: inboxItemSchema } } },
    async (request) => {
      const account = accountOf(request);
      const { entry, item } = await app.store.write(async (tx) => {
        const found = await findEntry(tx, account, request.params.id);
        if (!found) throw notFound();
        await markRead(tx, account.id, found);
        return { entry: found, item: await loadItem(tx, account, found.id) };
      });
      const readAt = await findMarks(account.id, [entry]);
      return { ...item, readAt: toIso(readAt(entry)) };
    },
  );

  app.post(
    "/notifications/read-all",
    { schema: { body: readAllInputSchema, response: { 200: doneSchema } } },
    async (request) => {
      const account = accountOf(request);
      const throughId = request.body.throughId ?? (await readInbox(request, null)).items[0]?.id;
      if (throughId) {
        const newest = await findEntry(db, account, throughId);
        if (!newest) throw notFound();
        await app.store.write((tx) => markReadThrough(tx, account.id, newest.sentAt));
      }
      return { ok: true } as const;
    },
  );

  app.post(
    "/admin/notifications",
    { schema: { body: noticeInputSchema, response: { 200: inboxItemSchema } } },
    (request) =>
      writeOnce(request, async (tx) =>
        loadItem(tx, request.reader, await sendNotice(tx, request.body)),
      ),
  );
};
