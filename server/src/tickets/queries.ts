import {
  type Page,
  type Role,
  type Ticket,
  type TicketStatus,
  type TicketThread,
  toIso,
} from "@tribal-news/contract";
import type { Account } from "../audience";
import { pageFrom, type Position, toPage } from "../db/paging";
import type { Db } from "../db/schema";
import { notFound } from "../http/refusal";
import { loadMedia } from "../media/queries";

export const SUPPORT_ROLES: Role[] = ["admin", "support"];

/** The tickets with these values, latest activity first. */
export async function listTickets(
  db: Db,
  matching: { id?: string; userId?: string; status?: TicketStatus },
  from: Position | null = null,
): Promise<Page<Ticket>> {
  const latest = db
    .selectFrom("tickets")
    .selectAll()
    .where((eb) => eb.and(matching))
    .$call(pageFrom(from, ["updatedAt", "id"]));
  const rows = await db
    .selectFrom(latest.as("latest"))
    .innerJoin("users", "users.id", "latest.userId")
    .selectAll("latest")
    .select("users.name as userName")
    .orderBy("latest.updatedAt", "desc")
    .orderBy("latest.id", "desc")
    .execute();
  const { items, nextCursor } = toPage(rows, ({ updatedAt, id }) => ({ at: updatedAt, id }));
  return {
    nextCursor,
    items: items.map((row) => ({
      ...row,
      createdAt: toIso(row.createdAt),
      updatedAt: toIso(row.updatedAt),
    })),
  };
}

/** For its owner, support agents and administrators. */
export async function loadTicket(db: Db, account: Account, id: string): Promise<Ticket> {
  const [ticket] = (await listTickets(db, { id })).items;
  if (!ticket || !(ticket.userId === account.id || SUPPORT_ROLES.includes(account.role))) {
    throw notFound();
  }
  return ticket;
}

export async function loadThread(db: Db, account: Account, id: string): Promise<TicketThread> {
  const ticket = await loadTicket(db, account, id);
  const rows = await db
    .selectFrom("ticketMessages")
    .leftJoin("users", "users.id", "ticketMessages.authorId")
    .selectAll("ticketMessages")
    .select("users.name as authorName")
    .where("ticketId", "=", id)
    .orderBy("position")
    .execute();
  const media = await loadMedia(
    db,
    rows.flatMap(({ attachmentKey }) => attachmentKey ?? []),
  );
  const messages = rows.map((row) => ({
    ...row,
    fromStaff: row.fromStaff === 1,
    attachment: media.get(row.attachmentKey ?? "") ?? null,
    createdAt: toIso(row.createdAt),
  }));
  return { ...ticket, messages };
}
