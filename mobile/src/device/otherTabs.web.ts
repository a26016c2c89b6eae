const CLAIM = "owner:";

// Browsers offer no locks over plain HTTP.
const locks = navigator.locks as LockManager | undefined;
const signOuts = new BroadcastChannel("signOuts");

let giveUpClaim: (() => Promise<unknown>) | undefined;

export async function claimOwner(owner: string): Promise<string[]> {
  if (!locks) return [owner];
  await giveUpClaim?.();
  // The browser lets go of a lock when its tab closes.
  await new Promise<void>((onHeld) => {
    const released: Promise<unknown> = locks.request(CLAIM + owner, { mode: "shared" }, () => {
      onHeld();
      return new Promise<void>((release) => (giveUpClaim = () => (release(), released)));
    });
  });
  const { held = [] } = await locks.query();
  return held.flatMap(({ name }) => (name?.startsWith(CLAIM) ? name.slice(CLAIM.length) : []));
}

export async function alone<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return locks ? await locks.request(name, work) : work();
}

export function onStoredElsewhere(listener: (key: string) => void): () => void {
  const listening = new AbortController();
  window.addEventListener("storage", ({ key }) => key && listener(key), listening);
  return () => listening.abort();
}

export const announceSignOut = (owner: string): void => signOuts.postMessage(owner);

export function onSignOutElsewhere(listener: (owner: string) => void): () => void {
  const listening = new AbortController();
  signOuts.addEventListener("message", ({ data }) => listener(data as string), listening);
  return () => listening.abort();
}
