import type { MigrationStep } from "./step";

export const createPaperworkTables: MigrationStep = async () => {};
