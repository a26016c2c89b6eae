import { sql } from "kysely";
import { belongsTo, type MigrationStep, outlives, primary, required } from "./step";

const INDEXES: [name: string, table: string, columns: string[]][] = [
  ["postsInConsole", "posts", ["listedAt", "id"]],
  ["postsByStatus", "posts", ["status", "listedAt", "id"]],
  ["postsByKind", "posts", ["kind", "listedAt", "id"]],
  ["postsByKindAndStatus", "posts", ["kind", "status", "listedAt", "id"]],
  ["postsByAuthor", "posts", ["authorId"]],
  ["postAudiencesByKey", "postAudiences", ["audienceKey"]],
  [
    "shelfEntriesInOrder",
    "shelfEntries",
    ["shelf", "audienceKey", "at", "postId", "publishAt", "leavesAt"],
  ],
  ["likesInOrder", "likes", ["userId", "createdAt", "postId"]],
];

/** Indexes over only the few rows whose first column is set. */
const SPARSE_INDEXES: [name: string, table: string, columns: [string, ...string[]]][] = [
  ["postsDue", "posts", ["dueAt", "id"]],
  ["postsByAlertEnd", "posts", ["alertEndsAt", "id"]],
  ["shelfEntriesLeaving", "shelfEntries", ["leavesAt"]],
];

export const createPostTables: MigrationStep = async (db, text) => {
  // Long text comes last, because SQLite reads a row's columns in order.
  await db.schema
    .createTable("posts")
    .addColumn("id", text, primary)
    .addColumn("category", text, required)
    .addColumn("kind", text, required)
    .addColumn("status", text, required)
    .addColumn("publishAt", "bigint")
    .addColumn("listedAt", "bigint", required)
    .addColumn("wentLiveAt", "bigint")
    .addColumn("dueAt", "bigint")
    .addColumn("editedAt", "bigint")
    .addColumn("authorId", text, outlives("users.id"))
    .addColumn("featured", "integer", required)
    .addColumn("pinned", "integer", required)
    .addColumn("topic", text, required)
    .addColumn("notify", "integer", required)
    .addColumn("notified", "integer", required)
    .addColumn("eventStart", "bigint")
    .addColumn("eventEnd", "bigint")
    .addColumn("previousEventStart", "bigint")
    .addColumn("allDay", "integer", required)
    .addColumn("cancelled", "integer", required)
    .addColumn("jobClosesAt", text)
    .addColumn("documentKey", text)
    .addColumn("formId", text)
    .addColumn("alertEndsAt", "bigint")
    .addColumn("title", text, required)
    .addColumn("location", text)
    .addColumn("images", text, required)
    .addColumn("alert", text)
    .addColumn("body", text, required)
    .execute();

  await db.schema
    .createTable("postAudiences")
    .addColumn("postId", text, belongsTo("posts.id"))
    .addColumn("audienceKey", text, required)
    .addPrimaryKeyConstraint("postAudiencesKey", ["postId", "audienceKey"])
    .execute();

  await db.schema
    .createTable("shelfEntries")
    .addColumn("postId", text, belongsTo("posts.id"))
    .addColumn("shelf", text, required)
    .addColumn("audienceKey", text, required)
    .addColumn("at", "bigint", required)
    .addColumn("publishAt", "bigint", required)
    .addColumn("leavesAt", "bigint")
    .addPrimaryKeyConstraint("shelfEntriesKey", ["postId", "shelf", "audienceKey"])
    .execute();

  await db.schema
    .createTable("postWords")
    .addColumn("word", text, required)
    .addColumn("postId", text, belongsTo("posts.id"))
    .addPrimaryKeyConstraint("postWordsKey", ["word", "postId"])
    .execute();

  await db.schema
    .createTable("postWordLists")
    .addColumn("postId", text, (column) => belongsTo("posts.id")(column).primaryKey())
    .addColumn("words", text, required)
    .execute();

  await db.schema
    .createTable("likes")
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("postId", text, belongsTo("posts.id"))
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("likesKey", ["userId", "postId"])
    .execute();

  for (const [name, table, columns] of INDEXES) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  for (const [name, table, columns] of SPARSE_INDEXES) {
    const index = db.schema.createIndex(name).on(table).columns(columns);
    await index.where(sql.ref(columns[0]), "is not", null).execute();
  }
  await db.schema
    .createIndex("postsPinned")
    .on("posts")
    .columns(["pinned", "status", "publishAt", "id"])
    .where("pinned", "=", 1)
    .execute();
};
