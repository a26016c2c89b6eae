import {
  idParamsSchema,
  messageInputSchema,
  pageOf,
  pageQuerySchema,
  ticketInputSchema,
  ticketQueueQuerySchema,
  ticketSchema,
  type TicketThread,
  ticketThreadSchema,
} from "@tribal-news/contract";
import type { FastifyRequest } from "fastify";
import type { Account } from "../audience";
import { readCursor } from "../db/paging";
import type { Tx } from "../db/schema";
import { accountOf } from "../http/access";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { listTickets, loadThread } from "./queries";
import { addMessage, closeTicket, openTicket } from "./writes";

export const ticketRoutes: Routes = async (app) => {
  const { db } = app.store;
  const params = idParamsSchema;
  const thread = { 200: ticketThreadSchema };
  const page = { 200: pageOf(ticketSchema) };

  // Only the id is kept for a repeat: an agent's stored reply would outlive the ticket.
  async function writeThread(
    request: FastifyRequest,
    work: (tx: Tx, account: Account) => Promise<string>,
  ): Promise<TicketThread> {
    const account = accountOf(request);
    return loadThread(db, account, await writeOnce(request, (tx) => work(tx, account)));
  }

  app.get("/tickets", { schema: { querystring: pageQuerySchema, response: page } }, (request) =>
    listTickets(db, { userId: accountOf(request).id }, readCursor(request.query.cursor)),
  );

  app.post("/tickets", { schema: { body: ticketInputSchema, response: thread } }, (request) =>
    writeThread(request, (tx, account) => openTicket(tx, account, request.body)),
  );

  app.get("/tickets/:id", { schema: { params, response: thread } }, (request) =>
    loadThread(db, accountOf(request), request.params.id),
  );

  app.post(
    "/tickets/:id/messages",
    { schema: { params, body: messageInputSchema, response: thread } },
    (request) =>
      writeThread(request, (tx, account) =>
        addMessage(tx, account, request.params.id, request.body),
      ),
  );

  app.post("/tickets/:id/close", { schema: { params, response: thread } }, (request) =>
    writeThread(request, (tx, account) => closeTicket(tx, account, request.params.id)),
  );

  app.get(
    "/admin/tickets",
    {
      config: { access: "support" },
      schema: { querystring: ticketQueueQuerySchema, response: page },
    },
    ({ query }) => listTickets(db, { status: query.status }, readCursor(query.cursor)),
  );
};
