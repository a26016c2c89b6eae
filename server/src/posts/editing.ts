import {
  DEFAULT_TOPICS,
  DOCUMENT_TYPES,
  fieldMessages,
  PICTURE_TYPES,
  type Post,
  type PostChanges,
  type PostInput,
  postInputSchema,
} from "@tribal-news/contract";
import { type Account, checkGroupsExist } from "../audience";
import { loadCommunity } from "../community/queries";
import type { Tx } from "../db/schema";
import type { PostRow } from "../db/tables/posts";
import { invalid, Refusal } from "../http/refusal";
import { type Attachment, replaceFiles } from "../media/holds";
import { composeRow } from "./compose";
import { loadPost, loadStoredPost } from "./queries";
import { savePost, type Saving } from "./save";
import { catchUp } from "./schedule";
import { imagesOf } from "./stored";

async function attachFiles(tx: Tx, account: Account, row: PostRow): Promise<void> {
  const attachments = imagesOf(row).map(({ key }): Attachment => ({
    key,
    field: "imageKeys",
    accepts: PICTURE_TYPES,
  }));
  if (row.documentKey) {
    attachments.push({ key: row.documentKey, field: "documentKey", accepts: DOCUMENT_TYPES });
  }
  await replaceFiles(tx, account, { type: "post", id: row.id }, attachments);
}

async function checkFormExists(tx: Tx, formId: string): Promise<void> {
  await tx
    .selectFrom("forms")
    .select("id")
    .where("id", "=", formId)
    .executeTakeFirstOrThrow(() => invalid({ formId: "This form does not exist. Choose again." }));
}

async function writePost(
  tx: Tx,
  account: Account,
  input: PostInput,
  saving: Saving,
): Promise<Post> {
  const before = saving.before?.row;
  const { zoneRules: zone } = await loadCommunity(tx);
  const authorId = before ? before.authorId : account.id;
  const row = composeRow(input, { now: saving.now, zone, before, authorId });
  await checkGroupsExist(tx, input.audienceGroupIds);
  if (row.formId) await checkFormExists(tx, row.formId);
  await attachFiles(tx, account, row);
  return savePost(tx, { row, audienceGroupIds: input.audienceGroupIds }, saving);
}

export async function createPost(tx: Tx, account: Account, input: PostInput): Promise<Post> {
  const now = Date.now();
  await catchUp(tx, now);
  return writePost(tx, account, input, { now });
}

function layOver(post: Post, changes: PostChanges): PostInput {
  const { category = post.category, kind = post.kind } = changes;
  const hasOwnTopic = post.kind !== "alert" && post.topic !== DEFAULT_TOPICS[post.category];
  const { data, error } = postInputSchema.safeParse({
    ...post,
    topic: hasOwnTopic ? post.topic : DEFAULT_TOPICS[category],
    alert: kind === "alert" ? post.alert : null,
    ...changes,
  });
  if (error) throw invalid(fieldMessages(error.issues));
  return data;
}

function checkTextIsUnchanged(post: Post, { replaces, ...changes }: PostChanges): void {
  const message = "Someone else changed this while you were editing. Save again to replace theirs.";
  const clashes = (["title", "body"] as const).filter((field) =>
    [replaces?.[field], changes[field]].every((text) => text !== undefined && text !== post[field]),
  );
  if (clashes.length === 0) return;
  const fields = Object.fromEntries(clashes.map((field) => [field, message]));
  throw new Refusal(409, "edited_elsewhere", message, fields);
}

export async function changePost(
  tx: Tx,
  account: Account,
  id: string,
  changes: PostChanges,
): Promise<Post> {
  const now = Date.now();
  await catchUp(tx, now);
  const post = await loadPost(tx, id);
  checkTextIsUnchanged(post, changes);
  const input = layOver(post, changes);
  const before = await loadStoredPost(tx, id);
  return writePost(tx, account, input, { now, before, notifyAgain: changes.notifyAgain });
}
