import { create } from "zustand";

interface SignInDraft {
  email: string;
  /** Held in memory between Register and Verify, which needs it again. */
  password: string;
  stay: boolean;
}

const BLANK: SignInDraft = { email: "", password: "", stay: false };

/** What the sign-in screens hand to one another. Route params would put it in the address bar. */
export const useSignInDraft = create<SignInDraft>(() => BLANK);

export const clearSignInDraft = (): void => useSignInDraft.setState(BLANK);
