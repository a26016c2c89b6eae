import { http } from "./http";
import { refreshQueries } from "./serverCache";

export const TICKETS_KEY = ["tickets"] as const;

/** Sends a message from the outbox. Its id makes a repeat harmless. */
export async function deliverTicketMessage(message: {
  id: string;
  ticketId: string;
  text: string;
  attachmentKey?: string;
}): Promise<void> {
  const { id, ticketId, text, attachmentKey } = message;
  await http.post(`/tickets/${ticketId}/messages`, { text, attachmentKey }, id);
  await refreshQueries(TICKETS_KEY);
}
