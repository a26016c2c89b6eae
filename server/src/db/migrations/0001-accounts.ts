import { BUILT_IN_GROUPS } from "@tribal-news/contract";
import { belongsTo, type MigrationStep, primary, required } from "./step";

export const createAccountTables: MigrationStep = async (db, text) => {
  await db.schema
    .createTable("community")
    .addColumn("id", "integer", primary)
    .addColumn("name", text, required)
    .addColumn("timeZone", text)
    .addColumn("phone", text)
    .addColumn("logoKey", text)
    .addColumn("feedVersion", "bigint", required)
    .execute();
  await db
    .insertInto("community")
    .values({ id: 1, name: "Community News", feedVersion: 0 })
    .execute();

  await db.schema
    .createTable("users")
    .addColumn("id", text, primary)
    .addColumn("name", text, required)
    .addColumn("email", text, (column) => column.notNull().unique())
    .addColumn("passwordHash", text, required)
    .addColumn("role", text, required)
    .addColumn("mutedTopics", text, required)
    .addColumn("createdAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("groups")
    .addColumn("id", text, primary)
    .addColumn("name", text, required)
    .addColumn("description", text, required)
    .execute();
  await db
    .insertInto("groups")
    .values([
      { id: BUILT_IN_GROUPS.community, name: "Community Members", description: "" },
      { id: BUILT_IN_GROUPS.band, name: "Band Members", description: "" },
      { id: BUILT_IN_GROUPS.staff, name: "Staff", description: "" },
    ])
    .execute();

  await db.schema
    .createTable("memberships")
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("groupId", text, belongsTo("groups.id"))
    .addPrimaryKeyConstraint("membershipsKey", ["userId", "groupId"])
    .execute();
  await db.schema
    .createIndex("membershipsByGroup")
    .on("memberships")
    .columns(["groupId", "userId"])
    .execute();

  await db.schema
    .createTable("sessions")
    .addColumn("id", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("tokenHash", text, (column) => column.notNull().unique())
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await db.schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await db.schema
    .createTable("pushTokens")
    .addColumn("token", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .execute();
  await db.schema.createIndex("pushTokensByUser").on("pushTokens").column("userId").execute();

  await db.schema
    .createTable("idempotencyKeys")
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("key", text, required)
    .addColumn("fingerprint", text, required)
    .addColumn("reply", text, required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("idempotencyKeysKey", ["userId", "key"])
    .execute();
};
