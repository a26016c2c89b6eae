import {
  type Form,
  type FormField,
  type ManagedForm,
  type Page,
  toIso,
} from "@tribal-news/contract";
import type { ExpressionOrFactory, Selectable, SqlBool } from "kysely";
import { type Account, ANY_ACCOUNT, audienceKeys, groupIdsOf } from "../audience";
import { pageFrom, type Position, toPage } from "../db/paging";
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

async function readPage(
  db: Db,
  filter: ExpressionOrFactory<Tables, "forms", SqlBool>,
  from: Position | null,
): Promise<Page<ManagedForm>> {
  const rows = await db
    .selectFrom("forms")
    .selectAll()
    .where(filter)
    .$call(pageFrom(from, ["createdAt", "id"]))
    .execute();
  const { items, nextCursor } = toPage(rows, ({ createdAt, id }) => ({ at: createdAt, id }));
  return { items: await toForms(db, items), nextCursor };
}

export async function loadForm(db: Db, id: string): Promise<ManagedForm> {
  const rows = await db.selectFrom("forms").selectAll().where("id", "=", id).execute();
  const [form] = await toForms(db, rows);
  if (!form) throw notFound();
  return form;
}

/** Whether the account may fill the form in, when it is open. */
export const isInAudience = (account: Account, { audienceGroupIds }: Form): boolean =>
  audienceKeys(audienceGroupIds, ANY_ACCOUNT).some((key) => formKeys(account).includes(key));

export async function loadOpenForm(db: Db, account: Account, id: string): Promise<Form> {
  const form = await loadForm(db, id);
  if (!isInAudience(account, form)) throw notFound();
  if (!form.open) throw conflict("form_closed", "This form is closed.");
  return form;
}

export function listAllForms(db: Db, from: Position | null): Promise<Page<ManagedForm>> {
  return readPage(db, (eb) => eb.and([]), from);
}

/** Open forms aimed at this account, closed ones that it has a draft of, and all that it submitted. */
export function listVisibleForms(
  db: Db,
  account: Account,
  from: Position | null,
): Promise<Page<Form>> {
  const keys = formKeys(account);
  const submitted = db.selectFrom("submissions").select("formId").where("userId", "=", account.id);
  const drafted = db
    .selectFrom("drafts")
    .select("drafts.formId")
    .where("userId", "=", account.id)
    .where("answers", "is not", null)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("formAudiences as aim")
          .select("aim.formId")
          .whereRef("aim.formId", "=", "drafts.formId")
          .where("aim.audienceKey", "in", keys),
      ),
    );
  // One short index read for each key costs the same however many forms are hidden from the reader.
  const newestOpen = keys.map((key) =>
    db
      .selectFrom(
        db
          .selectFrom("formAudiences")
          .select("formId")
          .where("audienceKey", "=", key)
          .where("open", "=", 1)
          .$call(pageFrom(from, ["createdAt", "formId"]))
          .as("newest"),
      )
      .select("formId"),
  );
  return readPage(db, (eb) => eb("id", "in", submitted.unionAll([drafted, ...newestOpen])), from);
}
