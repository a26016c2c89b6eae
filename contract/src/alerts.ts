import { idSchema, instantSchema } from "./common";
import { line, prose } from "./text";
import { DAY } from "./time";
import { z } from "./zod";

/** Most severe first. */
export const SEVERITIES = ["emergency", "warning", "advisory"] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

const alertEndingSchema = z.enum(["allClear", "expired", "withdrawn"]);
export type AlertEnding = z.infer<typeof alertEndingSchema>;

/** How long an ended alert stays in the strip before it joins the list. */
export const ENDED_ALERT_LINGERS = DAY;

/** The update that ends an alert is taken even past this. */
export const MAX_ALERT_UPDATES = 500;

export const EMERGENCY_NEVER_EXPIRES = "An emergency stays in effect until you end it.";

export const titleSchema = line(120, "Enter a title.");
const instructionsSchema = prose(1000, "Say what people should do.");
const areaSchema = line(200);

export const alertInputSchema = z.object({
  severity: severitySchema,
  instructions: instructionsSchema,
  area: areaSchema.nullish(),
  expiresAt: instantSchema.nullish(),
});
export type AlertInput = z.infer<typeof alertInputSchema>;

export const alertUpdateInputSchema = alertInputSchema.partial().extend({
  text: prose(2000, "Say what has changed."),
  title: titleSchema.optional(),
  allClear: z.boolean().optional(),
  withdrawn: z.boolean().optional(),
});
export type AlertUpdateInput = z.infer<typeof alertUpdateInputSchema>;

const alertUpdateSchema = z.object({
  id: idSchema,
  createdAt: z.string(),
  text: z.string(),
  /** The severity after this update. */
  severity: severitySchema,
  ending: alertEndingSchema.nullable(),
});
export type AlertUpdate = z.infer<typeof alertUpdateSchema>;

export const alertSchema = z.object({
  severity: severitySchema,
  firstSeverity: severitySchema,
  instructions: z.string(),
  area: z.string().nullable(),
  expiresAt: z.string().nullable(),
  updatedAt: z.string(),
  endedAt: z.string().nullable(),
  ending: alertEndingSchema.nullable(),
  /** Oldest first. */
  updates: z.array(alertUpdateSchema),
});
export type AlertState = z.infer<typeof alertSchema>;
