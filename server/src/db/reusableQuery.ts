import type { Compilable, CompiledQuery } from "kysely";
import { LRUCache } from "lru-cache";
import type { Db } from "./schema";

type Values = Record<string, string | number | string[]>;

/** Stands for a value while a query is built. No real text holds a NUL. */
const slot = (index: number): string => `\0${index}`;

/**
 * For a large query that a crowd runs, where building costs ten times more than running. It is built
 * once for each `variant` and each length of its lists, so `build` may only pass its values on.
 */
export function reusableQuery<Given extends Values, Row, Variant extends string = string>(
  db: Db,
  build: (values: Given, variant: Variant) => Compilable<Row>,
): (values: Given, variant: Variant) => Promise<Row[]> {
  const shapes = new LRUCache<string, CompiledQuery<Row>>({ max: 100 });

  return async (values, variant) => {
    const given: unknown[] = [];
    const toSlot = (value: unknown): string => slot(given.push(value) - 1);
    const slots = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        Array.isArray(value) ? value.map(toSlot) : toSlot(value),
      ]),
    );
    const shape = variant + JSON.stringify(slots);
    const query = shapes.get(shape) ?? build(slots as Given, variant).compile();
    shapes.set(shape, query);
    const parameters = query.parameters.map((each) =>
      typeof each === "string" && each[0] === "\0" ? given[Number(each.slice(1))] : each,
    );
    const bound: typeof query = { ...query, parameters };
    return (await db.executeQuery(bound)).rows;
  };
}
