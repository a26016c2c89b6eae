// PLACEHOLDER
import type { Post } from "@tribal-news/contract";
export const PostView = (_props: { post: Post }): null => null;
