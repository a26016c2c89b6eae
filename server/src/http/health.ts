import { doneSchema } from "@tribal-news/contract";
import type { Routes } from "./routes";

export const healthRoutes: Routes = async (app) => {
  app.get(
    "/health",
    { config: { access: "open" }, schema: { response: { 200: doneSchema } } },
    async () => {
      await app.store.db.selectFrom("community").select("id").execute();
      return { ok: true } as const;
    },
  );
};
