import { HOUR } from "@tribal-news/contract";
import type { Routes } from "../http/routes";
import { clearOldAttempts } from "./attempts";
import { authRoutes } from "./authRoutes";
import { clearOldCodes } from "./codes";
import { meRoutes } from "./meRoutes";
import { clearExpiredSessions } from "./sessions";

export const accountRoutes: Routes = async (app) => {
  app.register(authRoutes);
  app.register(meRoutes);
  app.jobs.every(HOUR, "clear expired codes and sign-ins", () =>
    app.store.write(async (tx) => {
      await clearOldCodes(tx);
      await clearOldAttempts(tx);
      await clearExpiredSessions(tx);
    }),
  );
};
