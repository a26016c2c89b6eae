import { sql } from "kysely";
import type { MigrationStep } from "./step";

/** Keeps an alert's mail counts and a reader's Inbox from growing dearer with the community. */
export const prepareForCrowds: MigrationStep = async (db) => {
  const addNumber = (table: string, name: string): Promise<void> =>
    db.schema
      .alterTable(table)
      .addColumn(name, "bigint", (column) => column.notNull().defaultTo(0))
      .execute();

  for (const state of ["waiting", "mailed", "filed", "failed"]) {
    await addNumber("alertMailings", state);
    await sql`update "alertMailings" as mailing set ${sql.ref(state)} = (
      select count(*) from "alertLetters" as letter
      where letter."postId" = mailing."postId" and letter.round = mailing.round
        and letter.state = ${state})`.execute(db);
  }
  await db.schema.dropIndex("lettersToCount").execute();

  await addNumber("notificationReads", "sentAt");
  await sql`update "notificationReads" as reads set "sentAt" = (
    select "sentAt" from notifications where id = reads."notificationId")`.execute(db);
  await db.schema
    .createIndex("readsInOrder")
    .on("notificationReads")
    .columns(["userId", "sentAt", "readAt"])
    .execute();

  await db.schema.dropIndex("notificationsByUser").execute();
  await db.schema
    .createIndex("notificationsByUser")
    .on("notifications")
    .columns(["userId", "targetType", "sentAt"])
    .execute();
};
