import type { LiveEvent } from "@tribal-news/contract";
import type { Tx } from "./schema";

export interface Change extends LiveEvent {
  /** Audience keys (see `audience.ts`) of those who may hear of it. */
  audience: string[];
}

const pending = new WeakMap<Tx, Change[]>();

/** Tells `store.changes` listeners once the transaction commits, and never if it fails. */
export function announce(tx: Tx, change: Change): void {
  pending.set(tx, [...announcedIn(tx), change]);
}

export function announcedIn(tx: Tx): Change[] {
  return pending.get(tx) ?? [];
}
