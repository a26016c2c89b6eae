import { belongsTo, type MigrationStep, primary, required } from "./step";

export const createNotificationTables: MigrationStep = async (db, text) => {
  const index = (name: string, table: string, columns: string[]): Promise<void> =>
    db.schema.createIndex(name).on(table).columns(columns).execute();

  await db.schema
    .createTable("notifications")
    .addColumn("id", text, primary)
    .addColumn("topic", text, required)
    .addColumn("mirrorsPost", "integer", required)
    .addColumn("title", text, required)
    .addColumn("body", text, required)
    .addColumn("targetType", text)
    .addColumn("targetId", text)
    .addColumn("alertUpdateId", text)
    .addColumn("alertWording", text)
    .addColumn("userId", text, (column) => column.references("users.id").onDelete("cascade"))
    .addColumn("sentAt", "bigint", required)
    .execute();
  await index("notificationsByTime", "notifications", ["sentAt"]);
  await index("notificationsByTarget", "notifications", ["targetId", "sentAt"]);
  await index("notificationsByUser", "notifications", ["userId"]);

  await db.schema
    .createTable("notificationAudiences")
    .addColumn("notificationId", text, belongsTo("notifications.id"))
    .addColumn("audienceKey", text, required)
    .addColumn("sentAt", "bigint", required)
    .addPrimaryKeyConstraint("notificationAudiencesKey", ["notificationId", "audienceKey"])
    .execute();
  await index("inboxByAudience", "notificationAudiences", [
    "audienceKey",
    "sentAt",
    "notificationId",
  ]);

  await db.schema
    .createTable("notificationReads")
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("notificationId", text, belongsTo("notifications.id"))
    .addColumn("readAt", "bigint", required)
    .addPrimaryKeyConstraint("notificationReadsKey", ["userId", "notificationId"])
    .execute();
  await index("readsByNotification", "notificationReads", ["notificationId"]);

  await db.schema
    .createTable("inboxMarks")
    .addColumn("userId", text, (column) => belongsTo("users.id")(column).primaryKey())
    .addColumn("readThrough", "bigint", required)
    .addColumn("readAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("alertMailings")
    .addColumn("postId", text, (column) => belongsTo("posts.id")(column).primaryKey())
    .addColumn("round", "integer", required)
    .addColumn("rank", "integer", required)
    .addColumn("queuedAt", "bigint", required)
    .addColumn("addressedThrough", text)
    .execute();
  await index("mailingsByProgress", "alertMailings", ["addressedThrough"]);

  await db.schema
    .createTable("alertLetters")
    .addColumn("postId", text, belongsTo("alertMailings.postId"))
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("round", "integer", required)
    .addColumn("rank", "integer", required)
    .addColumn("state", text, required)
    .addColumn("attempts", "integer", required)
    .addColumn("dueAt", "bigint", required)
    .addColumn("heldUntil", "bigint", required)
    .addPrimaryKeyConstraint("alertLettersKey", ["postId", "userId"])
    .execute();
  await index("lettersInTurn", "alertLetters", ["state", "rank", "dueAt"]);
  await index("lettersByUser", "alertLetters", ["userId"]);
  await index("lettersToCount", "alertLetters", ["postId", "round", "state"]);
};
