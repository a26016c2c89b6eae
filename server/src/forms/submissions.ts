import {
  type Answers,
  attachmentsIn,
  type FormField,
  type Page,
  type Submission,
  toIso,
} from "@tribal-news/contract";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import { pageFrom, type Position, toPage } from "../db/paging";
import type { Db, Tables } from "../db/schema";
import { notFound } from "../http/refusal";
import { loadMedia } from "../media/queries";

type Filter = ExpressionOrFactory<Tables, "submissions", SqlBool>;

/** The newest submissions that pass `filter`, up to a page and one more. */
async function findSubmissions(
  db: Db,
  filter: Filter,
  from: Position | null = null,
): Promise<Submission[]> {
  const newest = db
    .selectFrom("submissions")
    .selectAll()
    .where(filter)
    .$call(pageFrom(from, ["submittedAt", "id"]));
  const rows = await db
    .selectFrom(newest.as("newest"))
    .innerJoin("forms", "forms.id", "newest.formId")
    .leftJoin("users", "users.id", "newest.userId")
    .selectAll("newest")
    .select(["forms.title as formTitle", "users.name as userName", "users.email as userEmail"])
    .orderBy("newest.submittedAt", "desc")
    .orderBy("newest.id", "desc")
    .execute();
  if (rows.length === 0) return [];

  const stored = await db
    .selectFrom("submissionVersions")
    .selectAll()
    .where(
      "submissionId",
      "in",
      rows.map(({ id }) => id),
    )
    .orderBy("version")
    .execute();
  const parsed = stored.map((version) => {
    const fields = JSON.parse(version.fields) as FormField[];
    const answers = JSON.parse(version.answers) as Answers;
    const fileKeys = attachmentsIn(fields, answers).map(({ key }) => key);
    return { ...version, fields, answers, fileKeys, submittedAt: toIso(version.submittedAt) };
  });
  const media = await loadMedia(db, [...new Set(parsed.flatMap(({ fileKeys }) => fileKeys))]);
  const versions = parsed.map(({ fileKeys, ...version }) => ({
    ...version,
    files: fileKeys.flatMap((key) => media.get(key) ?? []),
  }));
  return rows.flatMap((row) => {
    // A version stored between the two reads is left for the next request.
    const history = versions.filter(
      ({ submissionId, version }) => submissionId === row.id && version <= row.version,
    );
    const latest = history.pop();
    return latest ? { ...row, ...latest, updatedAt: toIso(row.updatedAt), history } : [];
  });
}

export async function loadSubmission(db: Db, id: string): Promise<Submission> {
  const [submission] = await findSubmissions(db, (eb) => eb("id", "=", id));
  if (!submission) throw notFound();
  return submission;
}

/** The person's submissions to a page of forms. */
export async function loadOwnSubmissions(
  db: Db,
  userId: string,
  formIds: string[],
): Promise<Submission[]> {
  if (formIds.length === 0) return [];
  return findSubmissions(db, (eb) => eb("userId", "=", userId).and("formId", "in", formIds));
}

export async function listSubmissions(
  db: Db,
  formId: string,
  from: Position | null,
): Promise<Page<Submission>> {
  const found = await findSubmissions(db, (eb) => eb("formId", "=", formId), from);
  return toPage(found, ({ submittedAt, id }) => ({ at: Date.parse(submittedAt), id }));
}
