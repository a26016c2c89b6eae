import { z } from "./zod";

export const PAGE_SIZE = 20;
const MAX_AUDIENCE_GROUPS = 50;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const isInLivingMemory = (value: string): boolean => value >= "1900" && value < "2200";
const YEAR_MESSAGE = "Check the year.";

const INSTANT_MESSAGE = "Give a valid date and time with its zone, like 2027-07-10T18:00:00-04:00.";

/** ISO 8601 may leave out the seconds and the offset's colon, and RFC 3339 may put a space for `T`. */
const inFullForm = (instant: string): string =>
  instant
    .replace(/^(.{10}) /, "$1T")
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00")
    .replace(/([+-]\d\d)(\d\d)$/, "$1:$2");

export const instantSchema = z
  .string(INSTANT_MESSAGE)
  .overwrite(inFullForm)
  .check(z.iso.datetime({ offset: true, error: INSTANT_MESSAGE }))
  .refine(isInLivingMemory, YEAR_MESSAGE);
export const daySchema = z.iso
  .date({ error: "Give a valid date." })
  .refine(isInLivingMemory, YEAR_MESSAGE);

/** The groups that something is aimed at. Empty means everyone, so it never has a default. */
export const audienceSchema = z
  .array(idSchema, { error: "Choose who will see this." })
  .max(MAX_AUDIENCE_GROUPS)
  .overwrite((ids) => [...new Set(ids)]);

/** A choice in a query string, where `?category=` means that none was made. */
export function blankAsUnset<Choice extends z.ZodType>(
  choice: Choice,
): z.ZodOptional<z.ZodType<z.output<Choice> | undefined>> {
  return z.preprocess((value) => (value === "" ? undefined : value), choice.optional()).optional();
}

export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const doneSchema = z.object({ ok: z.literal(true) });
export type Done = z.infer<typeof doneSchema>;

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

function fieldAt(path: readonly PropertyKey[]): string {
  const isAnswer = path[0] === "answers" && path.length > 1;
  return (isAnswer ? path.slice(1, 2) : path).map(String).join(".") || "body";
}

/** The first message for each field, keyed by its dotted path, or for an answer by its key. */
export function fieldMessages(
  issues: readonly { path: readonly PropertyKey[]; message: string }[],
): Record<string, string> {
  return Object.fromEntries(
    issues
      .slice(0, 100)
      .reverse()
      .map((issue) => [fieldAt(issue.path), issue.message]),
  );
}
