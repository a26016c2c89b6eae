import type { User } from "@tribal-news/contract";
import { adoptProfile } from "../store/account";
import { currentUser } from "../store/session";
import { http } from "./http";

/** Picks up a change of role, groups or topics made elsewhere. */
export async function refreshProfile(): Promise<void> {
  if (currentUser()) await adoptProfile(await http.get<User>("/me"));
}
