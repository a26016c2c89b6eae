import { setTimeout } from "node:timers/promises";
import { doneSchema, SECOND } from "@tribal-news/contract";
import { unavailable } from "./refusal";
import type { Routes } from "./routes";

const PATIENCE = 5 * SECOND;

export const healthRoutes: Routes = async (app) => {
  app.get(
    "/health",
    { config: { access: "open" }, schema: { response: { 200: doneSchema } } },
    async () => {
      const reading = app.store.db.selectFrom("community").select("id").execute();
      if (!(await Promise.race([reading, setTimeout(PATIENCE, null, { ref: false })]))) {
        throw unavailable();
      }
      return { ok: true } as const;
    },
  );
};
