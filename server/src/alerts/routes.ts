import {
  alertUpdateInputSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
  postSchema,
} from "@tribal-news/contract";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { listSentAlerts } from "./queries";
import { updateAlert } from "./updates";

export const alertRoutes: Routes = async (app) => {
  app.get(
    "/admin/alerts",
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(postSchema) } } },
    (request) => listSentAlerts(app.store.db, request.query.cursor),
  );

  app.post(
    "/admin/posts/:id/alert-updates",
    {
      schema: {
        params: idParamsSchema,
        body: alertUpdateInputSchema,
        response: { 200: postSchema },
      },
    },
    (request) => writeOnce(request, (tx) => updateAlert(tx, request.params.id, request.body)),
  );
};
