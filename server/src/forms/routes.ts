import {
  doneSchema,
  draftInputSchema,
  draftSchema,
  idParamsSchema,
  myFormSchema,
  pageOf,
  pageQuerySchema,
  submissionSchema,
  submitInputSchema,
} from "@tribal-news/contract";
import { readCursor } from "../db/paging";
import { accountOf } from "../http/access";
import type { Routes } from "../http/routes";
import { writeOnce } from "../http/writeOnce";
import { formConsoleRoutes } from "./consoleRoutes";
import { clearDraft, saveDraft } from "./drafts";
import { loadOwnForm, withOwnWork } from "./ownForms";
import { listVisibleForms, loadOpenForm } from "./queries";
import { loadSubmission } from "./submissions";
import { submitForm } from "./submit";

export const formRoutes: Routes = async (app) => {
  const { db, write } = app.store;
  const params = idParamsSchema;
  app.register(formConsoleRoutes);

  app.get(
    "/forms",
    { schema: { querystring: pageQuerySchema, response: { 200: pageOf(myFormSchema) } } },
    async (request) => {
      const account = accountOf(request);
      const page = await listVisibleForms(db, account, readCursor(request.query.cursor));
      return { ...page, items: await withOwnWork(db, account, page.items) };
    },
  );

  app.get("/forms/:id", { schema: { params, response: { 200: myFormSchema } } }, (request) =>
    loadOwnForm(db, accountOf(request), request.params.id),
  );

  app.put(
    "/forms/:id/draft",
    { schema: { params, body: draftInputSchema, response: { 200: draftSchema } } },
    (request) =>
      write(async (tx) => {
        const account = accountOf(request);
        const form = await loadOpenForm(tx, account, request.params.id);
        return saveDraft(tx, account, form, request.body);
      }),
  );

  app.delete("/forms/:id/draft", { schema: { params, response: { 200: doneSchema } } }, (request) =>
    write(async (tx) => {
      const account = accountOf(request);
      const form = await loadOwnForm(tx, account, request.params.id);
      await clearDraft(tx, account.id, form.id);
      return { ok: true as const };
    }),
  );

  app.post(
    "/forms/:id/submit",
    { schema: { params, body: submitInputSchema, response: { 200: submissionSchema } } },
    async (request) => {
      const account = accountOf(request);
      // Only the id is kept for a repeat, so that no stored reply holds answers or a name.
      const id = await writeOnce(request, async (tx) =>
        submitForm(tx, account, await loadOpenForm(tx, account, request.params.id), request.body),
      );
      return loadSubmission(db, id);
    },
  );
};
