import { randomUUID } from "node:crypto";
import {
  type Answers,
  attachmentsIn,
  type Draft,
  type DraftInput,
  type Form,
  sameAnswers,
  toIso,
} from "@tribal-news/contract";
import type { Account } from "../audience";
import type { Db, Tables, Tx } from "../db/schema";
import { conflict } from "../http/refusal";
import { type Holder, releaseFiles, replaceFiles } from "../media/holds";
import { loadMedia } from "../media/queries";

interface StoredDraft {
  answers: Answers;
  revision: number;
  updatedAt: number;
}

function readRow(row: Tables["drafts"] | undefined): StoredDraft | null {
  return row?.answers ? { ...row, answers: JSON.parse(row.answers) as Answers } : null;
}

async function toDraft(db: Db, userId: string, form: Form, stored: StoredDraft): Promise<Draft> {
  const keys = attachmentsIn(form.fields, stored.answers).map(({ key }) => key);
  const media = await loadMedia(db, keys);
  return {
    ...stored,
    // A text answer can name anyone's file and later become a file answer, so only own files count.
    files: [...media.values()].filter(({ uploaderId }) => uploaderId === userId),
    status: "draft",
    updatedAt: toIso(stored.updatedAt),
  };
}

/** The person's drafts of these forms, by form id. */
export async function loadDrafts(
  db: Db,
  userId: string,
  forms: Form[],
): Promise<Map<string, Draft>> {
  const drafts = new Map<string, Draft>();
  if (forms.length === 0) return drafts;
  const rows = await db
    .selectFrom("drafts")
    .selectAll()
    .where("userId", "=", userId)
    .where(
      "formId",
      "in",
      forms.map(({ id }) => id),
    )
    .execute();
  for (const form of forms) {
    const stored = readRow(rows.find(({ formId }) => formId === form.id));
    if (stored) drafts.set(form.id, await toDraft(db, userId, form, stored));
  }
  return drafts;
}

export async function saveDraft(
  tx: Tx,
  account: Account,
  form: Form,
  { answers, baseRevision }: DraftInput,
): Promise<Draft> {
  const row = await tx
    .selectFrom("drafts")
    .selectAll()
    .where("userId", "=", account.id)
    .where("formId", "=", form.id)
    .executeTakeFirst();
  const stored = readRow(row);
  if (baseRevision !== (stored?.revision ?? 0)) {
    // The same answers again, as after a lost reply, overwrite nothing.
    if (stored && sameAnswers(stored.answers, answers))
      return toDraft(tx, account.id, form, stored);
    throw conflict("draft_stale", "This draft was changed on another device.");
  }

  const id = row?.id ?? randomUUID();
  const columns = {
    answers: JSON.stringify(answers),
    revision: (row?.revision ?? 0) + 1,
    updatedAt: Date.now(),
  };
  await tx
    .insertInto("drafts")
    .values({ ...columns, id, formId: form.id, userId: account.id })
    .onConflict((clash) => clash.column("id").doUpdateSet(columns))
    .execute();

  const holder: Holder = { type: "draft", id, ownerId: account.id };
  await replaceFiles(tx, account, holder, attachmentsIn(form.fields, answers));
  return toDraft(tx, account.id, form, { ...columns, answers });
}

export async function clearDraft(tx: Tx, userId: string, formId: string): Promise<void> {
  const cleared = await tx
    .updateTable("drafts")
    .set({ answers: null })
    .where("userId", "=", userId)
    .where("formId", "=", formId)
    .returning("id")
    .executeTakeFirst();
  if (cleared) await releaseFiles(tx, { type: "draft", id: cleared.id });
}
