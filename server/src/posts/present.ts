import { type Picture, type Post, toIso } from "@tribal-news/contract";
import type { Selectable } from "kysely";
import { readAlert } from "../alerts/state";
import type { Tables } from "../db/schema";
import type { PostRow } from "../db/tables/posts";
import { imagesOf, type StoredImage } from "./stored";

type Files = Map<string, Selectable<Tables["media"]>>;

interface Surroundings {
  now: number;
  groups: { id: string; name: string }[];
  files: Files;
}

function toPicture({ key, alt }: StoredImage, files: Files): Picture {
  const file = files.get(key);
  const [width, height] = [file?.width ?? 0, file?.height ?? 0];
  return { key, alt, width, height, placeholder: file?.placeholder ?? "" };
}

export function toPost(row: PostRow, { now, groups, files }: Surroundings): Post {
  const images = imagesOf(row);
  const file = row.documentKey === null ? undefined : files.get(row.documentKey);
  return {
    id: row.id,
    category: row.category,
    kind: row.kind,
    title: row.title,
    body: row.body,
    imageKeys: images.map((image) => image.key),
    images: images.map((image) => toPicture(image, files)),
    audienceGroupIds: groups.map((group) => group.id),
    audienceNames: groups.map((group) => group.name),
    featured: row.featured === 1,
    pinned: row.pinned === 1,
    publishAt: toIso(row.publishAt),
    editedAt: toIso(row.editedAt),
    authorId: row.authorId,
    status: row.status,
    topic: row.topic,
    notify: row.notify === 1,
    eventStart: toIso(row.eventStart),
    eventEnd: toIso(row.eventEnd),
    previousEventStart: toIso(row.previousEventStart),
    allDay: row.allDay === 1,
    cancelled: row.cancelled === 1,
    location: row.location,
    jobClosesAt: row.jobClosesAt,
    documentKey: row.documentKey,
    documentMime: file ? (file.mime === "application/pdf" ? "pdf" : "jpeg") : null,
    document: file ? { key: file.key, mime: file.mime, name: file.name, size: file.size } : null,
    formId: row.formId,
    alert: readAlert(row, now),
  };
}
