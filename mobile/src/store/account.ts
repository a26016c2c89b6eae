import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Session, User } from "@tribal-news/contract";
import { communityQuery } from "../api/community";
import { alertsQuery } from "../api/feed";
import { serverCache } from "../api/serverCache";
import { exchange } from "../api/transport";
import { files } from "../device/files";
import { announceSignOut, claimOwner, onSignOutElsewhere } from "../device/otherTabs";
import { clearVault, readVault, writeVault } from "../device/vault";
import { closeCache, openCache, removeCachesBut } from "./cacheOnPhone";
import { clearShelves } from "./savedWork";
import { currentOwner, GUEST, useSession } from "./session";

const GUEST_CHOICE = "continuesAsGuest";
// What every reader may see, so it stays on screen while the account changes.
const PUBLIC_ROOT = communityQuery.queryKey[0];

/** Runs when the app starts and whenever the account changes, with the new owner. */
export type OwnerListener = (owner: string, previous: string | null) => Promise<unknown> | void;

const listeners = new Set<OwnerListener>();

export function onOwnerChange(listener: OwnerListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function openOwner(previous: string | null): Promise<void> {
  const owner = currentOwner();
  // Only what open tabs are using stays, and nothing of the account that has just left.
  const inUse = (await claimOwner(owner)).filter((each) => each === owner || each !== previous);
  // A store that cannot be read must not stop the app.
  await Promise.allSettled([removeCachesBut(inUse), openCache(owner)]);
  await Promise.allSettled([...listeners].map(async (listener) => listener(owner, previous)));
  await files.removeAllBut(...inUse).catch(() => {});
}

function forgetAllButPublic(): void {
  const alerts = serverCache.getQueryState(alertsQuery.queryKey);
  for (const query of serverCache.getQueryCache().getAll())
    if (query.queryKey[0] !== PUBLIC_ROOT) query.reset();
  // With no signal, the next person to hold the phone would otherwise take silence for safety.
  const forEveryone = alerts?.data?.filter(({ audienceGroupIds }) => audienceGroupIds.length === 0);
  if (forEveryone?.length)
    serverCache.setQueryData(alertsQuery.queryKey, forEveryone, {
      updatedAt: alerts?.dataUpdatedAt,
    });
}

async function switchTo(session: Session | null): Promise<void> {
  const previous = currentOwner();
  await closeCache();
  await AsyncStorage.removeItem(GUEST_CHOICE);
  useSession.setState({ session, isGuest: false });
  forgetAllButPublic();
  await openOwner(previous);
  void serverCache.invalidateQueries();
}

/** Restores the sign-in and its cache from the phone, with no network. */
export async function restoreAccount(): Promise<void> {
  await closeCache();
  serverCache.clear();
  const [session, guestChoice] = await Promise.all([
    readVault().catch(() => null),
    AsyncStorage.getItem(GUEST_CHOICE),
  ]);
  useSession.setState({ session, isGuest: guestChoice !== null });
  await openOwner(null);
  void serverCache.invalidateQueries({ refetchType: "none" });
}

export async function beginSession(session: Session, stay: boolean): Promise<void> {
  await writeVault(session, stay);
  await switchTo(session);
}

export async function continueAsGuest(): Promise<void> {
  useSession.setState({ isGuest: true });
  await AsyncStorage.setItem(GUEST_CHOICE, "yes");
}

/** Takes a fresh copy of the signed-in person's profile. */
export async function adoptProfile(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id) return;
  useSession.setState({ session: { ...session, user } });
  const stored = await readVault();
  if (stored?.user.id === user.id) await writeVault({ ...stored, user });
}

/** Ends the sign-in on this phone. Unsent work stays, for the same account only. */
export async function expireSession(): Promise<void> {
  // Another tab may have signed someone else in since.
  if ((await readVault())?.user.id === currentOwner()) await clearVault();
  await switchTo(null);
}

async function leave(owner: string): Promise<void> {
  await expireSession();
  await clearShelves(owner);
}

/** Clears all that the account left on the phone. It does not wait for a signal. */
export async function signOut(): Promise<void> {
  const owner = currentOwner();
  if (owner === GUEST) return;
  const stored = await readVault();
  if (stored?.user.id === owner) {
    const data = { refreshToken: stored.refreshToken };
    exchange({ method: "POST", url: "/auth/logout", data }).catch(() => {});
  }
  announceSignOut(owner);
  await leave(owner);
}

/** Signing out in one tab signs the account out of the others, even offline. Returns how to stop. */
export function watchSignOuts(): () => void {
  return onSignOutElsewhere((owner) => void (owner === currentOwner() && leave(owner)));
}
