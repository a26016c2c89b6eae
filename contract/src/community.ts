import { zoneSchema } from "./time";
import { z } from "./zod";

export const communitySchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  /** False while the zone is still the machine's guess; the console asks before the first post. */
  timeZoneConfirmed: z.boolean(),
  zoneRules: zoneSchema,
  phone: z.string().nullable(),
  logoKey: z.string().nullable(),
  /** Where public pages are served, for links that people share. */
  publicUrl: z.string(),
});
export type Community = z.infer<typeof communitySchema>;
