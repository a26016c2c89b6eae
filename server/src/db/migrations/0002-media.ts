import { belongsTo, type MigrationStep, outlives, primary, required } from "./step";

export const createMediaTables: MigrationStep = async (db, text) => {
  await db.schema
    .createTable("media")
    .addColumn("key", text, primary)
    .addColumn("uploaderId", text, outlives("users.id"))
    .addColumn("mime", text, required)
    .addColumn("name", text, required)
    .addColumn("size", "integer", required)
    .addColumn("width", "integer")
    .addColumn("height", "integer")
    .addColumn("placeholder", text)
    .addColumn("createdAt", "bigint", required)
    .addColumn("releasedAt", "bigint")
    .execute();
  await db.schema
    .createIndex("mediaByUploader")
    .on("media")
    .columns(["uploaderId", "size"])
    .execute();

  await db.schema
    .createTable("mediaHolds")
    .addColumn("mediaKey", text, belongsTo("media.key"))
    .addColumn("holderType", text, required)
    .addColumn("holderId", text, required)
    .addColumn("ownerId", text, outlives("users.id"))
    .addPrimaryKeyConstraint("mediaHoldsKey", ["mediaKey", "holderType", "holderId"])
    .execute();
  await db.schema.createIndex("mediaHoldsByHolder").on("mediaHolds").column("holderId").execute();
  await db.schema.createIndex("mediaHoldsByOwner").on("mediaHolds").column("ownerId").execute();
};
