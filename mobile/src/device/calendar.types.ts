import type { Post } from "@tribal-news/contract";

export type EventPost = Post & { eventStart: string };

export type CalendarOutcome = "added" | "updated" | "saved" | "denied" | "noCalendar";
