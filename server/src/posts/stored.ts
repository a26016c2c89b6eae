import type { PostRow } from "../db/tables/posts";

/** A post as the database holds it. */
export interface StoredPost {
  row: PostRow;
  audienceGroupIds: string[];
}

export interface StoredImage {
  key: string;
  alt: string;
}

export const imagesOf = (row: PostRow): StoredImage[] => JSON.parse(row.images) as StoredImage[];

export const isLive = (row: PostRow, now: number): boolean =>
  row.status === "published" && row.publishAt !== null && row.publishAt <= now;
