import {
  type Community,
  communitySchema,
  nationSchema,
  pageOf,
  serverStatusSchema,
  z,
  zoneSchema,
} from "@tribal-news/contract";
import { isMailDelayed } from "../accounts/courier";
import { accountOf } from "../http/access";
import { notFound } from "../http/refusal";
import type { Routes } from "../http/routes";
import { saveLogo, saveNation } from "./nation";
import { loadCommunity } from "./queries";
import { findZone, zoneNames } from "./zones";

const OPEN = { access: "open" } as const;

export const communityRoutes: Routes = async (app) => {
  const { store } = app;
  const zones = { items: zoneNames(), nextCursor: null };

  async function community(): Promise<Community> {
    return { ...(await loadCommunity(store.db)), publicUrl: app.publicUrl() };
  }

  app.get(
    "/community",
    { config: OPEN, schema: { response: { 200: communitySchema } } },
    community,
  );

  app.put(
    "/admin/community",
    { schema: { body: nationSchema, response: { 200: communitySchema } } },
    async (request) => {
      const { logoKey } = request.body;
      await store.write(async (tx) => {
        await saveNation(tx, request.body);
        if (logoKey !== undefined) await saveLogo(tx, accountOf(request), logoKey);
      });
      return community();
    },
  );

  app.get(
    "/time-zones",
    { config: OPEN, schema: { response: { 200: pageOf(z.string()) } } },
    async () => zones,
  );

  app.get(
    "/time-zones/rules",
    {
      config: OPEN,
      schema: {
        querystring: z.object({ name: z.string().max(64) }),
        response: { 200: zoneSchema },
      },
    },
    async ({ query }) => {
      const zone = findZone(query.name);
      if (!zone) throw notFound();
      return zone;
    },
  );

  app.get("/admin/status", { schema: { response: { 200: serverStatusSchema } } }, async () => ({
    mailDelivers: app.settings.smtpUrl !== undefined,
    mailDelayed: await isMailDelayed(store.db),
  }));
};
