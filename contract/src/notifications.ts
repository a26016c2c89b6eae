import { severitySchema, titleSchema } from "./alerts";
import { audienceSchema, idSchema, pageOf } from "./common";
import { prose } from "./text";
import { topicSchema } from "./topics";
import { z } from "./zod";

const targetTypeSchema = z.enum(["post", "form", "request", "ticket"]);
export type TargetType = z.infer<typeof targetTypeSchema>;

/** `unread` counts among this many of the newest items, so that it costs the same in any Inbox. */
export const UNREAD_WINDOW = 200;

export const inboxItemSchema = z.object({
  id: idSchema,
  topic: topicSchema,
  title: z.string(),
  /** Plain text. */
  body: z.string(),
  targetType: targetTypeSchema.nullable(),
  targetId: idSchema.nullable(),
  audienceGroupIds: z.array(idSchema),
  userId: idSchema.nullable(),
  /** No two items share one, so it also serves as a "seen up to here" mark. */
  sentAt: z.string(),
  /** Always null for a guest. */
  readAt: z.string().nullable(),
  /** Not for the public: a locked screen shows none of its words, unless it is an alert. */
  restricted: z.boolean(),
  /** The alert as it is now. Raise only an item that is `latest`: the others were overtaken. */
  alert: z
    .object({ severity: severitySchema, inEffect: z.boolean(), latest: z.boolean() })
    .nullable(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxPageSchema = pageOf(inboxItemSchema).extend({ unread: z.number() });
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const readAllInputSchema = z.object({
  /** The newest item that the person was shown. Anything that arrived after it stays unread. */
  throughId: idSchema.optional(),
});

export const noticeInputSchema = z
  .object({
    topic: topicSchema.refine((topic) => topic !== "emergency", "For an emergency, send an alert."),
    title: titleSchema,
    body: prose(2000),
    audienceGroupIds: audienceSchema,
    /** With this, that person alone gets the notice. */
    userId: idSchema.nullish(),
    targetType: targetTypeSchema.nullish(),
    targetId: idSchema.nullish(),
  })
  .refine(({ targetType, targetId }) => !targetType === !targetId, {
    path: ["targetId"],
    error: "Give both what the notice opens and its kind, or neither.",
  });
export type NoticeInput = z.infer<typeof noticeInputSchema>;

/** How far the e-mail of an alert's latest state has got, in accounts. */
export const deliverySchema = z.object({
  addressed: z.number(),
  /** Accepted by the mail server. */
  mailed: z.number(),
  waiting: z.number(),
  failed: z.number(),
  /** False when the server has no mail server to send through, so that nobody is mailed. */
  mailDelivers: z.boolean(),
});
export type Delivery = z.infer<typeof deliverySchema>;
