import { alertInputSchema, alertSchema, EMERGENCY_NEVER_EXPIRES, titleSchema } from "./alerts";
import {
  audienceSchema,
  blankAsUnset,
  daySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from "./common";
import { mediaKeySchema, pictureSchema, storedFileSchema } from "./media";
import { line, prose } from "./text";
import { type Topic, topicSchema } from "./topics";
import { z } from "./zod";

export const CATEGORIES = ["news", "event", "job", "document", "form"] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

const postKindSchema = z.enum(["standard", "pressRelease", "alert"]);
export type PostKind = z.infer<typeof postKindSchema>;

const postStatusSchema = z.enum(["draft", "published", "archived"]);
export type PostStatus = z.infer<typeof postStatusSchema>;

export const MAX_POST_IMAGES = 10;
export const MAX_BODY_LENGTH = 20_000;

export const DEFAULT_TOPICS: Record<Category, Topic> = {
  news: "general",
  event: "events",
  job: "jobs",
  document: "general",
  form: "applications",
};

export const postSchema = z.object({
  id: idSchema,
  category: categorySchema,
  kind: postKindSchema,
  title: z.string(),
  body: z.string(),
  imageKeys: z.array(mediaKeySchema),
  images: z.array(pictureSchema),
  audienceGroupIds: z.array(idSchema),
  audienceNames: z.array(z.string()),
  featured: z.boolean(),
  pinned: z.boolean(),
  /** Null only for a post that is not published and has no time of its own. */
  publishAt: z.string().nullable(),
  editedAt: z.string().nullable(),
  authorId: idSchema.nullable(),
  status: postStatusSchema,
  topic: topicSchema,
  notify: z.boolean(),
  eventStart: z.string().nullable(),
  eventEnd: z.string().nullable(),
  previousEventStart: z.string().nullable(),
  allDay: z.boolean(),
  cancelled: z.boolean(),
  location: z.string().nullable(),
  jobClosesAt: z.string().nullable(),
  documentKey: mediaKeySchema.nullable(),
  documentMime: z.enum(["pdf", "jpeg"]).nullable(),
  document: storedFileSchema.nullable(),
  formId: idSchema.nullable(),
  alert: alertSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

const writablePost = z.object({
  category: categorySchema,
  title: titleSchema,
  body: prose(MAX_BODY_LENGTH),
  audienceGroupIds: audienceSchema,
  status: postStatusSchema,
  kind: postKindSchema.optional(),
  imageKeys: z.array(mediaKeySchema).max(MAX_POST_IMAGES).optional(),
  /** Alt text, by image key. */
  imageAlts: z.record(mediaKeySchema, line(300)).optional(),
  featured: z.boolean().optional(),
  pinned: z.boolean().optional(),
  publishAt: instantSchema.nullish(),
  topic: topicSchema.optional(),
  notify: z.boolean().optional(),
  eventStart: instantSchema.nullish(),
  eventEnd: instantSchema.nullish(),
  allDay: z.boolean().optional(),
  cancelled: z.boolean().optional(),
  location: line(200).nullish(),
  jobClosesAt: daySchema.nullish(),
  documentKey: mediaKeySchema.nullish(),
  formId: idSchema.nullish(),
  alert: alertInputSchema.nullish(),
});
export type PostInput = z.infer<typeof writablePost>;

export const postInputSchema = writablePost.superRefine((post, context) => {
  const refuse = (field: string, message: string): void =>
    context.addIssue({ code: "custom", path: field.split("."), message });
  const { category, kind = "standard", eventStart, eventEnd, alert } = post;

  if (category === "event" && !eventStart) refuse("eventStart", "An event needs a start.");
  if (eventStart && eventEnd && Date.parse(eventEnd) <= Date.parse(eventStart)) {
    refuse("eventEnd", "The end must come after the start.");
  }
  if (category === "document" && !post.documentKey) refuse("documentKey", "Attach the document.");
  if (category === "form" && !post.formId) refuse("formId", "Choose the form.");
  if (kind !== "standard" && category !== "news") {
    refuse("category", "Press releases and alerts belong in News.");
  }
  if (kind === "alert" && !alert) refuse("alert", "An alert needs a severity and what to do.");
  if (kind !== "alert" && alert) refuse("kind", "Only an alert can have a severity.");
  if (kind !== "alert" && post.topic === "emergency") {
    refuse("topic", "For an emergency, send an alert.");
  }
  if (alert?.severity === "emergency" && alert.expiresAt) {
    refuse("alert.expiresAt", EMERGENCY_NEVER_EXPIRES);
  }
});

/** The server lays these over the stored post and checks the result with `postInputSchema`. */
export const postChangesSchema = writablePost.partial().extend({
  /** Tells the audience once more, as when an event is moved or cancelled. */
  notifyAgain: z.boolean().optional(),
  /** The text that the editor started from. With it, a colleague's newer text is not overwritten. */
  replaces: z.object({ title: z.string(), body: z.string() }).partial().optional(),
});
export type PostChanges = z.infer<typeof postChangesSchema>;

/** Here `published` means live, and `scheduled` published for a time that is still to come. */
export const consolePostsQuerySchema = pageQuerySchema.extend({
  status: blankAsUnset(z.enum([...postStatusSchema.options, "scheduled"])),
  kind: blankAsUnset(postKindSchema),
});
export type ConsolePostsQuery = z.infer<typeof consolePostsQuerySchema>;

export const reachInputSchema = z.object({ audienceGroupIds: audienceSchema });

export const reachSchema = z.object({
  accounts: z.number(),
  accountsLeftOut: z.number(),
  currentPin: z.object({ id: idSchema, title: z.string() }).nullable(),
});
export type Reach = z.infer<typeof reachSchema>;
