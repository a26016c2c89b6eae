import { blankAsUnset, idSchema, pageOf, pageQuerySchema } from "./common";
import { categorySchema, postSchema } from "./posts";
import { z } from "./zod";

export const CAROUSEL_SIZE = 5;
export const MAX_SEARCH_LENGTH = 200;

/** Each view belongs to one chip. */
export const VIEW_CATEGORIES = { upcoming: "event", open: "job" } as const;

export const feedQuerySchema = pageQuerySchema.extend({
  category: blankAsUnset(categorySchema),
  view: blankAsUnset(z.enum(["upcoming", "open"])),
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedPageSchema = pageOf(postSchema).extend({
  alerts: z.array(postSchema),
  pinned: postSchema.nullable(),
  featured: z.array(postSchema),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

/** The most posts that one account can keep in Favourites. */
export const MAX_LIKES = 2000;
export const MAX_IDS_TO_CHECK = 500;

export const postIdsSchema = z.object({ ids: z.array(idSchema) });

/** Those of the asked posts that the reader may see, and the `editedAt` of each that has one. */
export const visiblePostsSchema = postIdsSchema.extend({ edits: z.record(idSchema, z.string()) });
export type VisiblePosts = z.infer<typeof visiblePostsSchema>;

export const postIdsInputSchema = z.object({ ids: z.array(idSchema).max(MAX_IDS_TO_CHECK) });
