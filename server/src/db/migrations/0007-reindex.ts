import { sql } from "kysely";
import { belongsTo, type MigrationStep } from "./step";

/** Search learned more spellings, so every post is lined up to have its words read again. */
export const lineUpPostsToIndex: MigrationStep = async (db, text) => {
  await db.schema
    .createTable("postsToIndex")
    .addColumn("postId", text, (column) => belongsTo("posts.id")(column).primaryKey())
    .execute();
  await sql`insert into "postsToIndex" select id from posts`.execute(db);
};
