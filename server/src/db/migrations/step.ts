import type { ColumnDefinitionBuilder, Expression } from "kysely";
import type { AnyDb } from "../schema";

/** `text` is the column type to use for every string. */
export type MigrationStep = (db: AnyDb, text: Expression<unknown>) => Promise<void>;

type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Constraint = (column) => column.notNull();
export const primary: Constraint = (column) => column.primaryKey().notNull();

/** The row goes when the one that it refers to does. */
export const belongsTo =
  (target: string): Constraint =>
  (column) =>
    column.notNull().references(target).onDelete("cascade");

/** The row stays, without the link, when the one that it refers to goes. */
export const outlives =
  (target: string): Constraint =>
  (column) =>
    column.references(target).onDelete("set null");
