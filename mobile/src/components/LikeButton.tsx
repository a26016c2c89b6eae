// PLACEHOLDER
import type { Post } from "@tribal-news/contract";
export const LikeButton = (_props: { post: Post; look?: "icon" | "button" }): null => null;
