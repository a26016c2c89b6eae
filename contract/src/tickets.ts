import { blankAsUnset, idSchema, pageQuerySchema } from "./common";
import { mediaKeySchema, storedFileSchema } from "./media";
import { line, prose } from "./text";
import { z } from "./zod";

const MAX_SUBJECT_LENGTH = 100;
const MAX_MESSAGE_LENGTH = 2000;
export const MAX_TICKET_MESSAGES = 500;

const ticketStatusSchema = z.enum(["open", "answered", "closed"]);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  userName: z.string(),
  subject: z.string(),
  status: ticketStatusSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Ticket = z.infer<typeof ticketSchema>;

const ticketMessageSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  /** Null, like the name, once an agent's account is deleted. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  fromStaff: z.boolean(),
  text: z.string(),
  attachmentKey: mediaKeySchema.nullable(),
  attachment: storedFileSchema.nullable(),
  createdAt: z.string(),
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

/** A ticket with its messages, oldest first. */
export const ticketThreadSchema = ticketSchema.extend({ messages: z.array(ticketMessageSchema) });
export type TicketThread = z.infer<typeof ticketThreadSchema>;

export const messageInputSchema = z.object({
  text: prose(MAX_MESSAGE_LENGTH, "Write a message."),
  attachmentKey: mediaKeySchema.nullish(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const ticketInputSchema = messageInputSchema.extend({
  subject: line(MAX_SUBJECT_LENGTH, "Enter a subject."),
});
export type TicketInput = z.infer<typeof ticketInputSchema>;

export const ticketQueueQuerySchema = pageQuerySchema.extend({
  status: blankAsUnset(ticketStatusSchema),
});
