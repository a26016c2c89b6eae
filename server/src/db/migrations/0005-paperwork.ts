import { belongsTo, type MigrationStep, outlives, primary, required } from "./step";

const INDEXES: [name: string, table: string, columns: string[]][] = [
  ["formsByAge", "forms", ["createdAt", "id"]],
  ["formAudiencesByReader", "formAudiences", ["audienceKey", "open", "createdAt", "formId"]],
  ["submissionsByForm", "submissions", ["formId", "submittedAt", "id"]],
  ["requestsByAge", "documentRequests", ["createdAt", "id"]],
  ["requestsByKind", "documentRequests", ["internal", "createdAt", "id"]],
  ["requestsByRecipient", "documentRequests", ["recipientUserId", "createdAt", "id"]],
  ["requestsByStatus", "documentRequests", ["recipientUserId", "status", "createdAt", "id"]],
  ["requestsBySender", "documentRequests", ["senderId"]],
  ["ticketsByActivity", "tickets", ["updatedAt", "id"]],
  ["ticketsByStatus", "tickets", ["status", "updatedAt", "id"]],
  ["ticketsByUser", "tickets", ["userId", "updatedAt", "id"]],
  ["ticketMessagesByAuthor", "ticketMessages", ["authorId"]],
];

export const createPaperworkTables: MigrationStep = async (db, text) => {
  await db.schema
    .createTable("forms")
    .addColumn("id", text, primary)
    .addColumn("title", text, required)
    .addColumn("fields", text, required)
    .addColumn("requiresSignature", "integer", required)
    .addColumn("open", "integer", required)
    .addColumn("unreviewed", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("formAudiences")
    .addColumn("formId", text, belongsTo("forms.id"))
    .addColumn("audienceKey", text, required)
    .addColumn("open", "integer", required)
    .addColumn("createdAt", "bigint", required)
    .addPrimaryKeyConstraint("formAudiencesKey", ["formId", "audienceKey"])
    .execute();

  await db.schema
    .createTable("drafts")
    .addColumn("id", text, primary)
    .addColumn("formId", text, belongsTo("forms.id"))
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("answers", text)
    .addColumn("revision", "integer", required)
    .addColumn("updatedAt", "bigint", required)
    .addUniqueConstraint("oneDraftEach", ["userId", "formId"])
    .execute();

  await db.schema
    .createTable("submissions")
    .addColumn("id", text, primary)
    .addColumn("formId", text, belongsTo("forms.id"))
    .addColumn("userId", text, outlives("users.id"))
    .addColumn("status", text, required)
    .addColumn("version", "integer", required)
    .addColumn("submittedAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .addUniqueConstraint("oneSubmissionEach", ["userId", "formId"])
    .execute();

  await db.schema
    .createTable("submissionVersions")
    .addColumn("submissionId", text, belongsTo("submissions.id"))
    .addColumn("version", "integer", required)
    .addColumn("fields", text, required)
    .addColumn("answers", text, required)
    .addColumn("signatureKey", text)
    .addColumn("submittedAt", "bigint", required)
    .addPrimaryKeyConstraint("submissionVersionsKey", ["submissionId", "version"])
    .execute();

  await db.schema
    .createTable("documentRequests")
    .addColumn("id", text, primary)
    .addColumn("title", text, required)
    .addColumn("documentKey", text, required)
    .addColumn("internal", "integer", required)
    .addColumn("senderId", text, outlives("users.id"))
    .addColumn("recipientUserId", text, outlives("users.id"))
    .addColumn("status", text, required)
    .addColumn("reason", text)
    .addColumn("correctionText", text)
    .addColumn("answeredAs", text)
    .addColumn("respondedAt", "bigint")
    .addColumn("createdAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("tickets")
    .addColumn("id", text, primary)
    .addColumn("userId", text, belongsTo("users.id"))
    .addColumn("subject", text, required)
    .addColumn("status", text, required)
    .addColumn("createdAt", "bigint", required)
    .addColumn("updatedAt", "bigint", required)
    .execute();

  await db.schema
    .createTable("ticketMessages")
    .addColumn("id", text, primary)
    .addColumn("ticketId", text, belongsTo("tickets.id"))
    .addColumn("position", "integer", required)
    .addColumn("authorId", text, outlives("users.id"))
    .addColumn("fromStaff", "integer", required)
    .addColumn("text", text, required)
    .addColumn("attachmentKey", text)
    .addColumn("createdAt", "bigint", required)
    .addUniqueConstraint("ticketMessagesInOrder", ["ticketId", "position"])
    .execute();

  for (const [name, table, columns] of INDEXES) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
};
