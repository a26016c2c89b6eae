import { deliverySchema, idParamsSchema, SECOND } from "@tribal-news/contract";
import { notFound } from "../http/refusal";
import type { Routes } from "../http/routes";
import { loadPosts } from "../posts/queries";
import { countDelivery } from "./addressing";
import { Courier } from "./courier";
import { createMailer } from "./mailer";

export const alertMailRoutes: Routes = async (app) => {
  const mailer = createMailer(app.settings);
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
    // In a write's turn, so that the counts are of one moment and add up.
    ({ params }) =>
      app.store.write(async (tx) => {
        const [post] = await loadPosts(tx, [params.id]);
        if (!post) throw notFound();
        return { ...(await countDelivery(tx, post.id)), mailDelivers: mailer.delivers };
      }),
  );
};
