import { pageOf, pageQuerySchema } from "./common";
import { categorySchema, postSchema } from "./posts";
import { z } from "./zod";

export const CAROUSEL_SIZE = 5;

export const feedQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  view: z.enum(["upcoming", "open"]).optional(),
  q: z.string().max(200).optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const feedPageSchema = pageOf(postSchema).extend({
  alerts: z.array(postSchema),
  pinned: postSchema.nullable(),
  featured: z.array(postSchema),
});
export type FeedPage = z.infer<typeof feedPageSchema>;
