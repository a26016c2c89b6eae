import {
  type Form,
  type FormField,
  type ManagedForm,
  type Page,
  toIso,
} from "@tribal-news/contract";
import type { Selectable } from "kysely";
import { type Account, ANY_ACCOUNT, groupIdsOf } from "../audience";
import { after, PAGE_LIMIT, type Position, toPage } from "../db/paging";
import type { Db, Tables } from "../db/schema";
import { conflict, notFound } from "../http/refusal";

type FormRow = Selectable<Tables["forms"]>;

const formKeys = (account: Account): string[] => [ANY_ACCOUNT, ...account.groupIds];

async function toForms(db: Db, rows: FormRow[]): Promise<ManagedForm[]> {
  if (rows.length === 0) return [];
  const aims = await db
    .selectFrom("formAudiences")
    .select(["formId", "audienceKey"])
    .where(
      "formId",
      "in",
      rows.map(({ id }) => id),
    )
    .orderBy("audienceKey")
    .execute();
  return rows.map((row) => ({
    ...row,
    fields: JSON.parse(row.fields) as FormField[],
    requiresSignature: row.requiresSignature === 1,
    open: row.open === 1,
    audienceGroupIds: groupIdsOf(
      aims.filter(({ formId }) => formId === row.id).map(({ audienceKey }) => audienceKey),
    ),
    createdAt: toIso(row.createdAt),
  }));
}

async function toFormPage(db: Db, rows: FormRow[]): Promise<Page<ManagedForm>> {
  const { items, nextCursor } = toPage(rows, ({ createdAt, id }) => ({ at: createdAt, id }));
  return { items: await toForms(db, items), nextCursor };
}

export async function loadForm(db: Db, id: string): Promise<ManagedForm> {
  const rows = await db.selectFrom("forms").selectAll().where("id", "=", id).execute();
  const [form] = await toForms(db, rows);
  if (!form) throw notFound();
  return form;
}

export async function loadVisibleForm(db: Db, account: Account, id: string): Promise<Form> {
  await db
    .selectFrom("formAudiences")
    .select("formId")
    .where("formId", "=", id)
    .where("audienceKey", "in", formKeys(account))
    .executeTakeFirstOrThrow(notFound);
  return loadForm(db, id);
}

export async function loadOpenForm(db: Db, account: Account, id: string): Promise<Form> {
  const form = await loadVisibleForm(db, account, id);
  if (!form.open) throw conflict("form_closed", "This form is closed.");
  return form;
}

export async function listAllForms(db: Db, from: Position | null): Promise<Page<ManagedForm>> {
  const rows = await db
    .selectFrom("forms")
    .selectAll()
    .where(after(from, ["createdAt", "id"]))
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(PAGE_LIMIT)
    .execute();
  return toFormPage(db, rows);
}

/** The open forms aimed at this account, and the closed ones that it has worked on. */
export async function listVisibleForms(
  db: Db,
  account: Account,
  from: Position | null,
): Promise<Page<Form>> {
  const keys = formKeys(account);
  const aimed = db
    .selectFrom("formAudiences")
    .select("formId")
    .where(after(from, ["createdAt", "formId"]));
  const workedOn = db
    .selectFrom("submissions")
    .select("formId")
    .where("userId", "=", account.id)
    .union(
      db
        .selectFrom("drafts")
        .select("formId")
        .where("userId", "=", account.id)
        .where("answers", "is not", null),
    );
  const own = db
    .selectFrom(workedOn.as("own"))
    .select("own.formId")
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("formAudiences as aim")
          .select("aim.formId")
          .whereRef("aim.formId", "=", "own.formId")
          .where("aim.audienceKey", "in", keys),
      ),
    );
  // One short index read for each key costs the same however many forms are hidden from the reader.
  const newestOpen = keys.map((key) =>
    db
      .selectFrom(
        aimed
          .where("audienceKey", "=", key)
          .where("open", "=", 1)
          .orderBy("createdAt", "desc")
          .orderBy("formId", "desc")
          .limit(PAGE_LIMIT)
          .as("newest"),
      )
      .select("formId"),
  );
  const rows = await db
    .selectFrom("forms")
    .selectAll()
    .where("id", "in", own.unionAll(newestOpen))
    .where(after(from, ["createdAt", "id"]))
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(PAGE_LIMIT)
    .execute();
  return toFormPage(db, rows);
}
