import type { Session } from "@tribal-news/contract";

const KEY = "session";

export const offersStaySignedIn: boolean = true;

const currentHome = (): Storage => (sessionStorage.getItem(KEY) ? sessionStorage : localStorage);

export async function readVault(): Promise<Session | null> {
  return JSON.parse(currentHome().getItem(KEY) ?? "null") as Session | null;
}

export async function writeVault(session: Session, stay?: boolean): Promise<void> {
  const home = stay === undefined ? currentHome() : stay ? localStorage : sessionStorage;
  home.setItem(KEY, JSON.stringify(session));
}

export async function clearVault(): Promise<void> {
  currentHome().removeItem(KEY);
}
