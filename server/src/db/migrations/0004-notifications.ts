import type { MigrationStep } from "./step";

export const createNotificationTables: MigrationStep = async () => {};
