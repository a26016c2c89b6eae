import { SECOND } from "@tribal-news/contract";

/** How long a call, or a transfer without progress, may take before the app counts as offline. */
export const REQUEST_TIMEOUT = 15 * SECOND;
export const RECONNECT_INTERVAL = 5 * SECOND;

// Android's storage holds 6 MB in all and cannot read back an entry above about 2 MB.
export const CACHE_BYTES = 2_500_000;
export const CACHE_ENTRY_BYTES = 1_000_000;
export const CACHED_PAGES = 5;

export const KEPT_PHOTOS = 300;
