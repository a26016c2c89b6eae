import { belongsTo, type MigrationStep, outlives, primary, required } from "./step";

export const createPostTables: MigrationStep = async (db, text) => {
  await db.schema
    .createTable("posts")
    .addColumn("id", text, primary)
    .addColumn("category", text, required)
    .addColumn("kind", text, required)
    .addColumn("title", text, required)
    .addColumn("body", text, required)
    .addColumn("status", text, required)
    .addColumn("publishAt", "bigint")
    .addColumn("authorId", text, outlives("users.id"))
    .execute();

  await db.schema
    .createTable("postAudiences")
    .addColumn("postId", text, belongsTo("posts.id"))
    .addColumn("audienceKey", text, required)
    .addPrimaryKeyConstraint("postAudiencesKey", ["postId", "audienceKey"])
    .execute();
};
