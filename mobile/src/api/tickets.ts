import type { UseQueryOptions } from "@tanstack/react-query";
import type { Page, Ticket, TicketInput, TicketStatus, TicketThread } from "@tribal-news/contract";
import { currentUser } from "../store/session";
import { http } from "./http";
import { type PagedOptions, pagedQuery } from "./paged";
import { ADMIN, refreshQueries, serverCache } from "./serverCache";

const TICKETS_KEY = ["tickets"] as const;
const DESK_KEY = [ADMIN, ...TICKETS_KEY];

export const ownTicketsQuery: PagedOptions<Page<Ticket>> = {
  ...pagedQuery<Page<Ticket>>([...TICKETS_KEY, "own"], "/tickets"),
  staleTime: 0,
};

export const deskQuery = (status: TicketStatus): PagedOptions<Page<Ticket>> =>
  pagedQuery([...DESK_KEY, status], "/admin/tickets", { status });

// Support staff read other people's tickets, which are not kept on the phone.
const readsOthers = (): boolean => ["support", "admin"].includes(currentUser()?.role ?? "");

export const refreshTickets = (): Promise<void> => refreshQueries(TICKETS_KEY, DESK_KEY);

export const threadQuery = (id: string): UseQueryOptions<TicketThread> => ({
  queryKey: [...(readsOthers() ? DESK_KEY : TICKETS_KEY), id],
  queryFn: () => http.get(`/tickets/${id}`),
  staleTime: 0,
});

async function writeThread(url: string, body?: object, idempotencyKey?: string): Promise<void> {
  const thread = await http.post<TicketThread>(url, body, idempotencyKey);
  serverCache.setQueryData(threadQuery(thread.id).queryKey, thread);
  void refreshTickets();
}

export const createTicket = (input: TicketInput, idempotencyKey: string): Promise<void> =>
  writeThread("/tickets", input, idempotencyKey);

export const closeTicket = (id: string): Promise<void> => writeThread(`/tickets/${id}/close`);

/** Sends a message from the outbox. Its id makes a repeat harmless. */
export function deliverTicketMessage(message: {
  id: string;
  ticketId: string;
  text: string;
}): Promise<void> {
  const { id, ticketId, text } = message;
  return writeThread(`/tickets/${ticketId}/messages`, { text }, id);
}
