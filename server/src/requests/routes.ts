import {
  documentRequestSchema,
  idParamsSchema,
  pageOf,
  receivedRequestsQuerySchema,
  requestAnswerSchema,
  requestInputSchema,
  sentRequestsQuerySchema,
} from "@tribal-news/contract";
import { readCursor } from "../db/paging";
import { accountOf } from "../http/access";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { listAllRequests, listReceivedRequests, loadVisibleRequest } from "./queries";
import { answerRequest, sendRequest } from "./writes";

export const requestRoutes: Routes = async (app) => {
  const { db } = app.store;
  const params = idParamsSchema;
  const one = { 200: documentRequestSchema };
  const page = { 200: pageOf(documentRequestSchema) };

  app.get(
    "/requests",
    { schema: { querystring: receivedRequestsQuerySchema, response: page } },
    (request) => {
      const { status, cursor } = request.query;
      return listReceivedRequests(db, accountOf(request), status, readCursor(cursor));
    },
  );

  app.get("/requests/:id", { schema: { params, response: one } }, (request) =>
    loadVisibleRequest(db, accountOf(request), request.params.id),
  );

  app.post(
    "/requests/:id/answer",
    { schema: { params, body: requestAnswerSchema, response: one } },
    async (request) => {
      const account = accountOf(request);
      const id = await writeOnce(request, (tx) =>
        answerRequest(tx, account, request.params.id, request.body),
      );
      return loadVisibleRequest(db, account, id);
    },
  );

  app.get(
    "/admin/requests",
    { schema: { querystring: sentRequestsQuerySchema, response: page } },
    ({ query }) => listAllRequests(db, query.internal, readCursor(query.cursor)),
  );

  app.post(
    "/admin/requests",
    { schema: { body: requestInputSchema, response: one } },
    async (request) => {
      const account = accountOf(request);
      // Only the id is kept for a repeat: a stored reply would outlive the recipient's account.
      const id = await writeOnce(request, (tx) => sendRequest(tx, account, request.body));
      return loadVisibleRequest(db, account, id);
    },
  );
};
