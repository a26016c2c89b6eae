import {
  alertUpdateInputSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
  postSchema,
  z,
} from "@tribal-news/contract";
import { accountOf } from "../http/access";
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

  app.get(
    "/admin/receipts/:key",
    {
      schema: {
        description: "Whether the caller's write with this `Idempotency-Key` was stored.",
        params: z.object({ key: z.uuid() }),
        response: { 200: z.object({ wasStored: z.boolean() }) },
      },
    },
    async (request) => {
      const receipt = await app.store.db
        .selectFrom("idempotencyKeys")
        .select("key")
        .where("userId", "=", accountOf(request).id)
        .where("key", "=", request.params.key)
        .executeTakeFirst();
      return { wasStored: receipt !== undefined };
    },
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
