import { z } from "./zod";

export const TOPICS = [
  "emergency",
  "jobs",
  "meetings",
  "events",
  "programs",
  "applications",
  "general",
] as const;
export const topicSchema = z.enum(TOPICS);
export type Topic = z.infer<typeof topicSchema>;
