import { type Migration, Migrator, sql } from "kysely";
import { createAccountTables } from "./migrations/0001-accounts";
import { createMediaTables } from "./migrations/0002-media";
import { createPostTables } from "./migrations/0003-posts";
import { createNotificationTables } from "./migrations/0004-notifications";
import { createPaperworkTables } from "./migrations/0005-paperwork";
import type { MigrationStep } from "./migrations/step";
import type { Db } from "./schema";
import type { Engine } from "./store";

const STEPS: Record<string, MigrationStep> = {
  "0001-accounts": createAccountTables,
  "0002-media": createMediaTables,
  "0003-posts": createPostTables,
  "0004-notifications": createNotificationTables,
  "0005-paperwork": createPaperworkTables,
};

export async function migrate(db: Db, engine: Engine): Promise<void> {
  // Byte order on both engines, whatever locale the PostgreSQL database was made with.
  const text = engine === "postgres" ? sql`text collate "C"` : sql`text`;
  const migrations = Object.fromEntries(
    Object.entries(STEPS).map(([name, step]): [string, Migration] => [
      name,
      { up: (migrating) => step(migrating, text) },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
