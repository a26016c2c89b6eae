import { randomUUID } from "node:crypto";
import {
  MAX_TICKET_MESSAGES,
  type MessageInput,
  type Ticket,
  type TicketInput,
  type TicketStatus,
} from "@tribal-news/contract";
import { roleHolders } from "../accounts/roleHolders";
import type { Account } from "../audience";
import { announce } from "../db/changes";
import { toFlag } from "../db/columns";
import type { Tx } from "../db/schema";
import { conflict } from "../http/refusal";
import { holdFiles } from "../media/holds";
import { sendNotification } from "../notifications/send";
import { loadTicket, SUPPORT_ROLES } from "./queries";

async function moveTo(tx: Tx, { id, userId }: Ticket, status: TicketStatus): Promise<void> {
  await tx
    .updateTable("tickets")
    .set({ status, updatedAt: Date.now() })
    .where("id", "=", id)
    .execute();
  const audience = [userId, ...(await roleHolders(tx, SUPPORT_ROLES))];
  announce(tx, { type: "ticket", id, audience });
}

export async function addMessage(
  tx: Tx,
  author: Account,
  ticketId: string,
  { text, attachmentKey }: MessageInput,
): Promise<string> {
  const ticket = await loadTicket(tx, author, ticketId);
  const { position } = await tx
    .selectFrom("ticketMessages")
    .select((eb) => eb.fn.countAll<number>().as("position"))
    .where("ticketId", "=", ticketId)
    .executeTakeFirstOrThrow();
  if (position >= MAX_TICKET_MESSAGES) {
    throw conflict(
      "ticket_full",
      `A ticket holds ${MAX_TICKET_MESSAGES} messages. Open a new one.`,
    );
  }
  if (attachmentKey) {
    await holdFiles(tx, author, { type: "ticket", id: ticketId, ownerId: ticket.userId }, [
      { key: attachmentKey, field: "attachmentKey" },
    ]);
  }

  // On their own ticket, an agent is the one asking.
  const fromStaff = author.id !== ticket.userId;
  await tx
    .insertInto("ticketMessages")
    .values({
      id: randomUUID(),
      ticketId,
      position,
      authorId: author.id,
      fromStaff: toFlag(fromStaff),
      text,
      attachmentKey,
      createdAt: Date.now(),
    })
    .execute();
  await moveTo(tx, ticket, fromStaff ? "answered" : "open");
  if (fromStaff) {
    await sendNotification(tx, {
      topic: "general",
      title: "Support replied",
      body: ticket.subject,
      target: { type: "ticket", id: ticketId },
      to: { userId: ticket.userId },
    });
  }
  return ticketId;
}

export async function openTicket(
  tx: Tx,
  account: Account,
  { subject, ...message }: TicketInput,
): Promise<string> {
  const id = randomUUID();
  const now = Date.now();
  await tx
    .insertInto("tickets")
    .values({ id, userId: account.id, subject, status: "open", createdAt: now, updatedAt: now })
    .execute();
  return addMessage(tx, account, id, message);
}

export async function closeTicket(tx: Tx, account: Account, id: string): Promise<string> {
  const ticket = await loadTicket(tx, account, id);
  if (ticket.status !== "closed") await moveTo(tx, ticket, "closed");
  return id;
}
