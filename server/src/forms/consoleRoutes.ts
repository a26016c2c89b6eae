import {
  formChangesSchema,
  formInputSchema,
  idParamsSchema,
  managedFormSchema,
  pageOf,
  pageQuerySchema,
  reviewInputSchema,
  submissionSchema,
} from "@tribal-news/contract";
import { readCursor } from "../db/paging";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { listAllForms, loadForm } from "./queries";
import { changeForm, createForm } from "./saveForm";
import { listSubmissions, loadSubmission } from "./submissions";
import { markReviewed } from "./submit";

export const formConsoleRoutes: Routes = async (app) => {
  const { db, write } = app.store;
  const params = idParamsSchema;
  const oneForm = { 200: managedFormSchema };
  const oneSubmission = { 200: submissionSchema };

  app.get(
    "/admin/forms",
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(managedFormSchema) } } },
    ({ query }) => listAllForms(db, readCursor(query.cursor)),
  );

  app.post(
    "/admin/forms",
    { schema: { body: formInputSchema, response: oneForm } },
    async (request) => loadForm(db, await writeOnce(request, (tx) => createForm(tx, request.body))),
  );

  app.get("/admin/forms/:id", { schema: { params, response: oneForm } }, (request) =>
    loadForm(db, request.params.id),
  );

  app.patch(
    "/admin/forms/:id",
    { schema: { params, body: formChangesSchema, response: oneForm } },
    async ({ params: { id }, body }) => {
      await write((tx) => changeForm(tx, id, body));
      return loadForm(db, id);
    },
  );

  app.get(
    "/admin/forms/:id/submissions",
    {
      schema: { params, querystring: pageQuerySchema, response: { 200: pageOf(submissionSchema) } },
    },
    async ({ params: { id }, query }) => {
      await loadForm(db, id);
      return listSubmissions(db, id, readCursor(query.cursor));
    },
  );

  app.get("/admin/submissions/:id", { schema: { params, response: oneSubmission } }, (request) =>
    loadSubmission(db, request.params.id),
  );

  app.post(
    "/admin/submissions/:id/review",
    { schema: { params, body: reviewInputSchema, response: oneSubmission } },
    async (request) => {
      const { id } = request.params;
      await writeOnce(request, async (tx) => {
        await markReviewed(tx, id, request.body.version);
        return id;
      });
      return loadSubmission(db, id);
    },
  );
};
