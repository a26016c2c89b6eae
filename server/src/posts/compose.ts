import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  dayInZone,
  DEFAULT_TOPICS,
  type PostInput,
  SECOND,
  type Zone,
} from "@tribal-news/contract";
import { alertColumns } from "../alerts/editing";
import { toFlag } from "../db/columns";
import type { PostRow } from "../db/tables/posts";
import { imagesOf, isLive, type StoredImage } from "./stored";

export interface Occasion {
  now: number;
  zone: Zone;
  authorId: string | null;
  /** Absent for a new post. */
  before?: PostRow;
}

const parseInstant = (instant: string | null | undefined): number | null =>
  instant ? Date.parse(instant) : null;

/** What readers see of a post, so that a change counts as an edit. Other categories' fields go. */
function contentOf(
  input: PostInput,
  before: PostRow | undefined,
): Pick<
  PostRow,
  | "title"
  | "body"
  | "images"
  | "documentKey"
  | "eventStart"
  | "eventEnd"
  | "allDay"
  | "cancelled"
  | "location"
  | "jobClosesAt"
  | "formId"
> {
  const { category } = input;
  const event = category === "event" ? input : undefined;
  const earlier = before ? imagesOf(before) : [];
  const images = [...new Set(input.imageKeys)].map((key): StoredImage => ({
    key,
    alt: input.imageAlts?.[key] ?? earlier.find((image) => image.key === key)?.alt ?? "",
  }));
  return {
    title: input.title,
    body: input.body,
    images: JSON.stringify(images),
    documentKey: input.documentKey ?? null,
    eventStart: parseInstant(event?.eventStart),
    eventEnd: parseInstant(event?.eventEnd),
    allDay: toFlag(event?.allDay),
    cancelled: toFlag(event?.cancelled),
    location: ((category === "event" || category === "job") && input.location) || null,
    jobClosesAt: (category === "job" && input.jobClosesAt) || null,
    formId: (category === "form" && input.formId) || null,
  };
}

function publishTime(input: PostInput, { now, before }: Occasion): number | null {
  const chosen = parseInstant(input.publishAt);
  if (chosen !== null) return chosen;
  if (input.status !== "published") return null;
  // A post that is in the feed keeps its place.
  return before && isLive(before, now) ? before.publishAt : now;
}

/** The start that readers knew before the event was last moved. */
function previousStart(
  { eventStart, allDay }: Pick<PostRow, "eventStart" | "allDay">,
  { before, zone }: Occasion,
): number | null {
  if (eventStart === null || !before?.wentLiveAt || before.eventStart === null) return null;
  const isSameStart =
    allDay || before.allDay
      ? dayInZone(eventStart, zone) === dayInZone(before.eventStart, zone)
      : eventStart === before.eventStart;
  return isSameStart ? before.previousEventStart : before.eventStart;
}

/** Calendars tell an event's edits apart by their second, so no two may share one. */
function editTime({ eventStart, editedAt }: PostRow, now: number): number {
  if (eventStart === null || editedAt === null) return now;
  return Math.max(now, (Math.floor(editedAt / SECOND) + 1) * SECOND);
}

/** The row that stores `input`. What follows from going live is left to `savePost`. */
export function composeRow(input: PostInput, occasion: Occasion): PostRow {
  const { now, before, authorId } = occasion;
  const { category, status, kind = "standard" } = input;
  const isAlert = kind === "alert";
  const content = contentOf(input, before);
  const isEdited =
    before?.wentLiveAt && !isDeepStrictEqual({ ...before, ...content }, { ...before });
  const publishAt = publishTime(input, occasion);
  const row: PostRow = {
    ...content,
    id: before?.id ?? randomUUID(),
    category,
    kind,
    status,
    publishAt,
    listedAt: publishAt ?? now,
    wentLiveAt: before?.wentLiveAt ?? null,
    dueAt: null,
    editedAt: isEdited ? editTime(before, now) : (before?.editedAt ?? null),
    authorId,
    featured: toFlag(input.featured && !isAlert),
    pinned: toFlag(input.pinned && !isAlert),
    topic: isAlert ? "emergency" : (input.topic ?? DEFAULT_TOPICS[category]),
    notify: toFlag(input.notify || isAlert),
    notified: before?.notified ?? 0,
    previousEventStart: previousStart(content, occasion),
    alert: null,
    alertEndsAt: null,
  };
  if (status === "published" && !isLive(row, now)) row.dueAt = publishAt;
  return { ...row, ...alertColumns(input.alert ?? null, row, before, now) };
}
