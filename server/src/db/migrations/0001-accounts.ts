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
    .addColumn("hasGroup", "bigint", (column) => column.notNull().defaultTo(0))
    .addColumn("sortKey", text, (column) => column.notNull().defaultTo(""))
    .addColumn("searchText", text, (column) => column.notNull().defaultTo(""))
    .execute();
  await db.schema
    .createIndex("usersInOrder")
    .on("users")
    .columns(["hasGroup", "sortKey", "searchText", "email"])
    .execute();
  await db.schema
    .createIndex("usersByRole")
    .on("users")
    .columns(["role", "hasGroup", "sortKey"])
    .execute();

  await db.schema
    .createTable("groups")
    .addColumn("id", text, primary)
    .addColumn("name", text, required)
    .addColumn("description", text, required)
    .addColumn("memberCount", "integer", (column) => column.notNull().defaultTo(0))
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
    .addColumn("previousTokenHash", text, (column) => column.unique())
    .addColumn("expiresAt", "bigint", required)
    .execute();
  await db.schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await db.schema
    .createTable("pushTokens")
    .addColumn("token", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("sessionId", text, belongsTo("sessions.id"))
    .execute();
  await db.schema.createIndex("pushTokensBySession").on("pushTokens").column("sessionId").execute();
  await db.schema.createIndex("pushTokensByUser").on("pushTokens").column("userId").execute();

  await db.schema
    .createTable("codes")
    .addColumn("id", text, primary)
    .addColumn("email", text, required)
    .addColumn("purpose", text, required)
    .addColumn("name", text)
    .addColumn("passwordHash", text)
    .addColumn("seed", text, required)
    .addColumn("wrongTries", "integer", required)
    .addColumn("issuedAt", "bigint", required)
    .addColumn("mailAt", "bigint")
    .execute();
  await db.schema.createIndex("codesByEmail").on("codes").column("email").execute();
  await db.schema.createIndex("codesToMail").on("codes").column("mailAt").execute();

  await db.schema
    .createTable("attempts")
    .addColumn("id", text, primary)
    .addColumn("kind", text, required)
    .addColumn("emailHash", text, required)
    .addColumn("at", "bigint", required)
    .execute();
  await db.schema
    .createIndex("attemptsByEmail")
    .on("attempts")
    .columns(["emailHash", "kind", "at"])
    .execute();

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
