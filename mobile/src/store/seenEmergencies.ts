import type { Post } from "@tribal-news/contract";
import { create } from "zustand";

/** The emergencies that need not cover the screen. Null until the app has any alerts to go by. */
export const useSeenEmergencies = create<{ seen: string[] | null }>(() => ({ seen: null }));

/** Null for what is no emergency now. One that is lowered and raised again gets a new name. */
function nameOf({ id, alert }: Post): string | null {
  if (alert?.severity !== "emergency" || alert.ending) return null;
  const lowered = alert.updates.filter(({ severity }) => severity !== "emergency");
  return `${id} ${lowered.length}`;
}

export function isUnseen(post: Post, seen: string[]): boolean {
  const name = nameOf(post);
  return name !== null && !seen.includes(name);
}

export function markSeen(posts: Post[]): void {
  const names = posts.flatMap((post) => nameOf(post) ?? []);
  useSeenEmergencies.setState(({ seen }) => ({ seen: [...(seen ?? []), ...names] }));
}
