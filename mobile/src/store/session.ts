import type { Session, User } from "@tribal-news/contract";
import { create } from "zustand";

interface SessionState {
  session: Session | null;
  /** "Continue as guest" was chosen. */
  isGuest: boolean;
}

/** Changed only by `account.ts` and by a token refresh. */
export const useSession = create<SessionState>(() => ({ session: null, isGuest: false }));

export const useUser = (): User | null => useSession((state) => state.session?.user ?? null);

export const currentUser = (): User | null => useSession.getState().session?.user ?? null;

export const GUEST = "guest";

/** Whose cache and unsent work are in use: an account's id, or `GUEST`. */
export const currentOwner = (): string => currentUser()?.id ?? GUEST;

export const useOwner = (): string => useSession((state) => state.session?.user.id ?? GUEST);
