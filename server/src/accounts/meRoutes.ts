import {
  accountDeletionSchema,
  type Done,
  doneSchema,
  profileChangeSchema,
  pushTokenParamsSchema,
  userSchema,
} from "@tribal-news/contract";
import { accountOf } from "../http/access";
import type { Routes } from "../http/routes";
import { deleteAccount } from "./deletion";
import { dropPushToken, keepPushToken } from "./pushTokens";
import { changeProfile, loadUser } from "./users";

export const meRoutes: Routes = async (app) => {
  const { store } = app;

  app.get("/me", { schema: { response: { 200: userSchema } } }, (request) =>
    loadUser(store.db, accountOf(request).id),
  );

  app.patch(
    "/me",
    { schema: { body: profileChangeSchema, response: { 200: userSchema } } },
    (request) => store.write((tx) => changeProfile(tx, accountOf(request).id, request.body)),
  );

  app.delete(
    "/me",
    { schema: { body: accountDeletionSchema, response: { 200: doneSchema } } },
    async (request): Promise<Done> => {
      await deleteAccount(store, accountOf(request).id, request.body.password);
      return { ok: true };
    },
  );

  for (const [method, change] of [
    ["PUT", keepPushToken],
    ["DELETE", dropPushToken],
  ] as const) {
    app.route({
      method,
      url: "/me/push-tokens/:token",
      schema: { params: pushTokenParamsSchema, response: { 200: doneSchema } },
      async handler(request): Promise<Done> {
        await store.write((tx) => change(tx, accountOf(request), request.params.token));
        return { ok: true };
      },
    });
  }
};
