import type { Form, MyForm } from "@tribal-news/contract";
import type { Account } from "../audience";
import type { Db } from "../db/schema";
import { notFound } from "../http/refusal";
import { loadDrafts } from "./drafts";
import { isInAudience, loadForm } from "./queries";
import { loadOwnSubmissions } from "./submissions";

/** Those of `forms` that the person may see, each with their own work on it. */
export async function withOwnWork(db: Db, account: Account, forms: Form[]): Promise<MyForm[]> {
  const ids = forms.map(({ id }) => id);
  const drafts = await loadDrafts(db, account.id, forms);
  const submissions = await loadOwnSubmissions(db, account.id, ids);
  return forms.flatMap((form): MyForm[] => {
    const submission = submissions.find(({ formId }) => formId === form.id) ?? null;
    if (isInAudience(account, form)) {
      return [{ ...form, draft: drafts.get(form.id) ?? null, submission }];
    }
    // Someone who has left the audience keeps what they sent, and learns nothing of later questions.
    if (!submission) return [];
    return [{ ...form, fields: submission.fields, open: false, draft: null, submission }];
  });
}

export async function loadOwnForm(db: Db, account: Account, id: string): Promise<MyForm> {
  const [form] = await withOwnWork(db, account, [await loadForm(db, id)]);
  if (!form) throw notFound();
  return form;
}
