import { z } from "./zod";

export const PAGE_SIZE = 20;
export const MAX_AUDIENCE_GROUPS = 50;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const isInLivingMemory = (value: string): boolean => value >= "1900" && value < "2200";
const YEAR_MESSAGE = "Check the year.";

export const instantSchema = z.iso
  .datetime({ offset: true, error: "Give a valid date and time." })
  .refine(isInLivingMemory, YEAR_MESSAGE);
export const daySchema = z.iso
  .date({ error: "Give a valid date." })
  .refine(isInLivingMemory, YEAR_MESSAGE);

/** The groups that something is aimed at. Empty means everyone, so it never has a default. */
export const audienceSchema = z
  .array(idSchema, { error: "Choose who will see this." })
  .max(MAX_AUDIENCE_GROUPS)
  .overwrite((ids) => [...new Set(ids)]);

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

/** The first message for each field, keyed by its dotted path. */
export function fieldMessages(
  issues: readonly { path: readonly PropertyKey[]; message: string }[],
): Record<string, string> {
  return Object.fromEntries(
    issues
      .slice(0, 100)
      .reverse()
      .map((issue) => [issue.path.map(String).join(".") || "body", issue.message]),
  );
}
