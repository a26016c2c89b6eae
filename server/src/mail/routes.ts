import { deliverySchema, idParamsSchema, SECOND } from "@tribal-news/contract";
import type { Routes } from "../http/routes";
import { loadPost } from "../posts/queries";
import { countDelivery } from "./counts";
import { Courier } from "./courier";
import { createMailer } from "./mailer";

export const alertMailRoutes: Routes = async (app) => {
  const mailer = createMailer(app.settings, app.jobs.outOfTime);
  const courier = new Courier(app, mailer);

  app.jobs.every(5 * SECOND, "alert mail", () => courier.deliver());
  app.store.changes.on("change", ({ type }) => {
    if (type === "alert") courier.start();
  });
  app.addHook("onClose", async () => {
    await courier.idle();
    mailer.close();
  });

  app.get(
    "/admin/posts/:id/delivery",
    { schema: { params: idParamsSchema, response: { 200: deliverySchema } } },
    async ({ params }) => {
      const { id } = await loadPost(app.store.db, params.id);
      return { ...(await countDelivery(app.store.db, id)), mailDelivers: mailer.delivers };
    },
  );
};
