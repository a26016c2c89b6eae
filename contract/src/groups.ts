import { idSchema } from "./common";
import { line } from "./text";
import { z } from "./zod";

/** The same on every server, so that roles can name Staff whatever the Nation renames it. */
export const BUILT_IN_GROUPS = {
  community: "c0000000-0000-4000-8000-000000000001",
  band: "c0000000-0000-4000-8000-000000000002",
  staff: "c0000000-0000-4000-8000-000000000003",
} as const;

export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  builtIn: z.boolean(),
  memberCount: z.number(),
});
export type Group = z.infer<typeof groupSchema>;

/** Few enough that the list comes whole, as every audience picker needs it. */
export const MAX_GROUPS = 200;

export const groupInputSchema = z.object({
  name: line(60, "Give the group a name."),
  description: line(300).optional(),
});
export type GroupInput = z.infer<typeof groupInputSchema>;

export const groupChangeSchema = groupInputSchema.partial();
export type GroupChange = z.infer<typeof groupChangeSchema>;

export const newMembersSchema = z.object({
  userIds: z.array(idSchema).min(1, "Choose at least one person.").max(500),
});
