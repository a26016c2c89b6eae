import {
  accessChangeSchema,
  idParamsSchema,
  pageOf,
  peopleQuerySchema,
  userSchema,
} from "@tribal-news/contract";
import { loadUser } from "../accounts/users";
import type { Routes } from "../http/routes";
import { changeAccess } from "./access";
import { listPeople } from "./queries";

export const peopleRoutes: Routes = async (app) => {
  app.get(
    "/admin/users",
    { schema: { querystring: peopleQuerySchema, response: { 200: pageOf(userSchema) } } },
    ({ query }) => listPeople(app.store.db, query),
  );

  app.patch(
    "/admin/users/:id",
    { schema: { params: idParamsSchema, body: accessChangeSchema, response: { 200: userSchema } } },
    ({ params, body }) =>
      app.store.write(async (tx) => {
        await changeAccess(tx, params.id, body);
        return loadUser(tx, params.id);
      }),
  );
};
