import { communitySchema } from "@tribal-news/contract";
import type { Routes } from "../http/routes";
import { loadCommunity } from "./queries";

export const communityRoutes: Routes = async (app) => {
  app.get(
    "/community",
    { config: { access: "open" }, schema: { response: { 200: communitySchema } } },
    async () => ({ ...(await loadCommunity(app.store.db)), publicUrl: app.publicUrl() }),
  );
};
