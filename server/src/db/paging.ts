import { idSchema, type Page, PAGE_SIZE, type z } from "@tribal-news/contract";
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from "kysely";
import { invalid } from "../http/refusal";

/** A place in a list that is ordered by a number (usually a time) and then by id. */
export interface Position {
  at: number;
  id: string;
}

export function readCursor(
  cursor: string | undefined,
  idFormat: z.ZodType<string> = idSchema,
): Position | null {
  if (!cursor) return null;
  const [, at, id] = /^(-?\d{1,16})_(.+)$/.exec(cursor) ?? [];
  const { data: validId } = idFormat.safeParse(id);
  if (!validId) throw invalid({ cursor: "This is not a cursor that the server gave." });
  return { at: Number(at), id: validId };
}

/** True for the rows that follow `position` when `columns` (number, id) are sorted in `order`. */
export function after(
  position: Position | null,
  columns: [at: string, id: string],
  order: "asc" | "desc" = "desc",
): Expression<SqlBool> {
  if (!position) return sql.lit(true);
  const comparison = sql.raw(order === "desc" ? "<" : ">");
  const row = sql.join(columns.map((column) => sql.ref(column)));
  return sql`(${row}) ${comparison} (${position.at}, ${position.id})`;
}

/** Read this many rows: the extra one shows whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** For `$call`: sorts a query by `columns`, and reads from `position` what `toPage` needs. */
export function pageFrom(
  position: Position | null,
  columns: [at: string, id: string],
  order: "asc" | "desc" = "desc",
): <DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
) => SelectQueryBuilder<DB, Table, Row> {
  return (query) =>
    query
      .where(after(position, columns, order))
      .orderBy(sql.ref(columns[0]), order)
      .orderBy(sql.ref(columns[1]), order)
      .limit(PAGE_LIMIT);
}

export function toPage<Row>(rows: Row[], positionOf: (row: Row) => Position): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  const position = last === undefined ? null : positionOf(last);
  return { items, nextCursor: position && `${position.at}_${position.id}` };
}
