// PLACEHOLDER
import type { Post } from "@tribal-news/contract";

export const useAddToCalendar = (): ((post: Post) => Promise<void>) => async () => {};
