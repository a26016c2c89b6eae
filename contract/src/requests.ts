import { blankAsUnset, idSchema, pageQuerySchema } from "./common";
import { mediaKeySchema, storedFileSchema } from "./media";
import { isBlankText, line, prose, visibleLength } from "./text";
import { z } from "./zod";

const MIN_REASON_LENGTH = 5;
const MAX_REPLY_LENGTH = 2000;

const requestStatusSchema = z.enum(["pending", "authorized", "rejected", "corrected"]);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const documentRequestSchema = z.object({
  id: idSchema,
  title: z.string(),
  documentKey: mediaKeySchema,
  document: storedFileSchema.nullable(),
  internal: z.boolean(),
  /** The sender's and the recipient's ids are null once their account is deleted. */
  senderId: idSchema.nullable(),
  senderName: z.string().nullable(),
  recipientUserId: idSchema.nullable(),
  /** Once answered, the name as it was then. */
  recipientName: z.string(),
  status: requestStatusSchema,
  reason: z.string().nullable(),
  correctionText: z.string().nullable(),
  respondedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type DocumentRequest = z.infer<typeof documentRequestSchema>;

export const requestInputSchema = z.object({
  title: line(120, "Enter a title."),
  documentKey: z.string({ error: "Attach the document." }).pipe(mediaKeySchema),
  recipientUserId: z.string({ error: "Choose who should answer." }).pipe(idSchema),
  internal: z.boolean().default(false),
});
export type RequestInput = z.infer<typeof requestInputSchema>;

export const requestAnswerSchema = z
  .object({
    status: requestStatusSchema.exclude(["pending"]),
    reason: prose(MAX_REPLY_LENGTH).nullish(),
    correctionText: prose(MAX_REPLY_LENGTH).nullish(),
  })
  .superRefine(({ status, reason, correctionText }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    const given = reason?.trim() ?? "";
    if (status === "rejected" && (isBlankText(given) || visibleLength(given) < MIN_REASON_LENGTH)) {
      refuse("reason", `Give a reason of at least ${MIN_REASON_LENGTH} characters.`);
    }
    if (status === "corrected" && isBlankText(correctionText ?? "")) {
      refuse("correctionText", "Say what should be corrected.");
    }
  });
export type RequestAnswer = z.infer<typeof requestAnswerSchema>;

export const receivedRequestsQuerySchema = pageQuerySchema.extend({
  status: blankAsUnset(requestStatusSchema),
});
export const sentRequestsQuerySchema = pageQuerySchema.extend({
  internal: blankAsUnset(z.stringbool("Choose one of: true, false.")),
});
