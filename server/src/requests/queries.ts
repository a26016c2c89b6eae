import { type DocumentRequest, type Page, type RequestStatus, toIso } from "@tribal-news/contract";
import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import type { Account } from "../audience";
import { toFlag } from "../db/columns";
import { pageFrom, type Position, toPage } from "../db/paging";
import type { Db, Tables } from "../db/schema";
import { notFound } from "../http/refusal";
import { loadMedia } from "../media/queries";

type Filter = (eb: ExpressionBuilder<Tables, "documentRequests">) => Expression<SqlBool>;

/** An internal request is hidden from a recipient who is no longer an administrator. */
const receivedBy =
  ({ id, role }: Account): Filter =>
  (eb) =>
    eb.and({ recipientUserId: id, ...(role !== "admin" && { internal: 0 as const }) });

async function findRequests(
  db: Db,
  filter: Filter,
  from: Position | null = null,
): Promise<Page<DocumentRequest>> {
  const newest = db
    .selectFrom("documentRequests")
    .selectAll()
    .where(filter)
    .$call(pageFrom(from, ["createdAt", "id"]));
  const rows = await db
    .selectFrom(newest.as("newest"))
    .leftJoin("users as sender", "sender.id", "newest.senderId")
    .leftJoin("users as recipient", "recipient.id", "newest.recipientUserId")
    .selectAll("newest")
    .select(["sender.name as senderName", "recipient.name as recipientName"])
    .orderBy("newest.createdAt", "desc")
    .orderBy("newest.id", "desc")
    .execute();
  const { items, nextCursor } = toPage(rows, ({ createdAt, id }) => ({ at: createdAt, id }));
  const media = await loadMedia(
    db,
    items.map(({ documentKey }) => documentKey),
  );
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      document: media.get(row.documentKey) ?? null,
      internal: row.internal === 1,
      recipientName: row.answeredAs ?? row.recipientName ?? "",
      respondedAt: toIso(row.respondedAt),
      createdAt: toIso(row.createdAt),
    })),
  };
}

async function findOne(db: Db, filter: Filter): Promise<DocumentRequest> {
  const [request] = (await findRequests(db, filter)).items;
  if (!request) throw notFound();
  return request;
}

export function loadReceivedRequest(
  db: Db,
  account: Account,
  id: string,
): Promise<DocumentRequest> {
  return findOne(db, (eb) => eb("id", "=", id).and(receivedBy(account)(eb)));
}

/** For its recipient or any administrator. */
export function loadVisibleRequest(db: Db, account: Account, id: string): Promise<DocumentRequest> {
  if (account.role !== "admin") return loadReceivedRequest(db, account, id);
  return findOne(db, (eb) => eb("id", "=", id));
}

export function listReceivedRequests(
  db: Db,
  account: Account,
  status: RequestStatus | undefined,
  from: Position | null,
): Promise<Page<DocumentRequest>> {
  return findRequests(db, (eb) => eb.and([receivedBy(account)(eb), eb.and({ status })]), from);
}

export function listAllRequests(
  db: Db,
  internal: boolean | undefined,
  from: Position | null,
): Promise<Page<DocumentRequest>> {
  const wanted = internal === undefined ? {} : { internal: toFlag(internal) };
  return findRequests(db, (eb) => eb.and(wanted), from);
}
