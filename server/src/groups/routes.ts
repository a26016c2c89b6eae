import {
  type Done,
  doneSchema,
  groupChangeSchema,
  groupInputSchema,
  groupSchema,
  idParamsSchema,
  newMembersSchema,
  pageOf,
} from "@tribal-news/contract";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { addToGroup } from "../people/access";
import { changeGroup, createGroup, deleteGroup, listGroups, loadGroup } from "./queries";

const GROUP = { 200: groupSchema };

export const groupRoutes: Routes = async (app) => {
  const { store } = app;

  app.get("/admin/groups", { schema: { response: { 200: pageOf(groupSchema) } } }, async () => ({
    items: await listGroups(store.db),
    nextCursor: null,
  }));

  app.post("/admin/groups", { schema: { body: groupInputSchema, response: GROUP } }, (request) =>
    writeOnce(request, (tx) => createGroup(tx, request.body)),
  );

  app.patch(
    "/admin/groups/:id",
    { schema: { params: idParamsSchema, body: groupChangeSchema, response: GROUP } },
    ({ params, body }) => store.write((tx) => changeGroup(tx, params.id, body)),
  );

  app.delete(
    "/admin/groups/:id",
    { schema: { params: idParamsSchema, response: { 200: doneSchema } } },
    async ({ params }): Promise<Done> => {
      await store.write((tx) => deleteGroup(tx, params.id));
      return { ok: true };
    },
  );

  app.post(
    "/admin/groups/:id/members",
    { schema: { params: idParamsSchema, body: newMembersSchema, response: GROUP } },
    (request) =>
      writeOnce(request, async (tx) => {
        const { id } = await loadGroup(tx, request.params.id);
        await addToGroup(tx, id, request.body.userIds);
        return loadGroup(tx, id);
      }),
  );
};
