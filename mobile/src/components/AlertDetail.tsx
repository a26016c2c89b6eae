// PLACEHOLDER
import type { Post } from "@tribal-news/contract";
export const AlertDetail = (_props: { post: Post; checkedAt: number }): null => null;
