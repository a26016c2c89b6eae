import { idSchema } from "./common";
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
