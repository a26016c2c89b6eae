import { randomUUID } from "node:crypto";
import type { FormChanges, FormInput } from "@tribal-news/contract";
import { ANY_ACCOUNT, audienceKeys, checkGroupsExist } from "../audience";
import { touchFeed } from "../community/queries";
import { announce } from "../db/changes";
import { toFlag } from "../db/columns";
import type { Tx } from "../db/schema";
import { loadForm } from "./queries";

async function writeForm(tx: Tx, id: string, createdAt: number, form: FormInput): Promise<void> {
  await checkGroupsExist(tx, form.audienceGroupIds);
  const open = toFlag(form.open);
  const columns = {
    title: form.title,
    fields: JSON.stringify(form.fields),
    requiresSignature: toFlag(form.requiresSignature),
    open,
  };
  await tx
    .insertInto("forms")
    .values({ ...columns, id, createdAt, unreviewed: 0 })
    .onConflict((clash) => clash.column("id").doUpdateSet(columns))
    .execute();

  const keys = audienceKeys(form.audienceGroupIds, ANY_ACCOUNT);
  await tx.deleteFrom("formAudiences").where("formId", "=", id).execute();
  await tx
    .insertInto("formAudiences")
    .values(keys.map((audienceKey) => ({ formId: id, audienceKey, open, createdAt })))
    .execute();
}

function announceForm(tx: Tx, id: string, versions: FormInput[]): void {
  const audience = versions
    .filter(({ open }) => open)
    .flatMap(({ audienceGroupIds }) => audienceKeys(audienceGroupIds, ANY_ACCOUNT));
  if (audience.length > 0) announce(tx, { type: "form", id, audience: [...new Set(audience)] });
}

export async function createForm(tx: Tx, form: FormInput): Promise<string> {
  const id = randomUUID();
  await writeForm(tx, id, Date.now(), form);
  announceForm(tx, id, [form]);
  return id;
}

export async function changeForm(tx: Tx, id: string, changes: FormChanges): Promise<void> {
  const before = await loadForm(tx, id);
  const form = { ...before, ...changes };
  await writeForm(tx, id, Date.parse(before.createdAt), form);
  // Notices that lead to the form follow its audience, and are cached as the feed is.
  await touchFeed(tx);
  announceForm(tx, id, [before, form]);
}
