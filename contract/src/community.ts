import { registrationSchema } from "./accounts";
import { mediaKeySchema } from "./media";
import { line } from "./text";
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

const PHONE_NUMBER = /^\+?(?:[\s()./\u2010-\u2015-]*\d){7,15}(?:,? ?(?:ext\.?|x|poste) ?\d+)?$/i;

export const nationSchema = z.object({
  name: line(100, "Enter the Nation’s name."),
  timeZone: line(64, "Choose a time zone."),
  /** Left out, the phone and the logo stay as they are. Null removes them. */
  phone: line(40)
    .refine(
      (phone) => phone === "" || PHONE_NUMBER.test(phone),
      "Enter one phone number, like 250-555-0100.",
    )
    .nullish(),
  logoKey: mediaKeySchema.nullish(),
});
export type Nation = z.infer<typeof nationSchema>;

export const setupSchema = nationSchema
  .omit({ logoKey: true })
  .extend({ token: z.string(), administrator: registrationSchema });
export type Setup = z.infer<typeof setupSchema>;

export const serverStatusSchema = z.object({
  /** False when no mail server is set, so that letters only reach the outbox folder. */
  mailDelivers: z.boolean(),
  /** True while the mail server has kept a code waiting for over a minute. */
  mailDelayed: z.boolean(),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;

/** The link that dials a phone number, less any extension. */
export const dialLink = (phone: string): string =>
  `tel:${phone.replace(/[a-z].*/i, "").replace(/[^+\d]/g, "")}`;
