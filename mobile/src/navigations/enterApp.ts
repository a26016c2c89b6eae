import type { Session } from "@tribal-news/contract";
import { beginSession } from "../store/account";
import { clearSignInDraft, useSignInDraft } from "../store/signInDraft";
import { leaveSignIn } from "./signInFlow";

/** Starts the session, and returns the person to what they were doing. */
export async function enterApp(session: Session): Promise<void> {
  await beginSession(session, useSignInDraft.getState().stay);
  clearSignInDraft();
  leaveSignIn();
}
