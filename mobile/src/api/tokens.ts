import type { Session } from "@tribal-news/contract";
import { readVault, writeVault } from "../device/vault";
import { strings } from "../i18n/en";
import { currentOwner, useSession } from "../store/session";
import { CallFailure, hasStatus } from "./failure";
import { exchange } from "./transport";

const signedOut = (): CallFailure =>
  new CallFailure(401, { code: "not_signed_in", message: strings.common.sessionEnded });

let refreshing: Promise<void> | null = null;
let onRefused: () => Promise<void> = async () => {};

export function whenRefreshIsRefused(listener: () => Promise<void>): void {
  onRefused = listener;
}

async function refresh(owner: string): Promise<void> {
  try {
    // From the vault, since another tab or the background task may have rotated the token.
    const stored = await readVault();
    if (stored?.user.id !== owner) throw signedOut();
    const data = { refreshToken: stored.refreshToken };
    const session = await exchange<Session>({ method: "POST", url: "/auth/refresh", data });
    if (currentOwner() !== owner) return;
    useSession.setState({ session });
    await writeVault(session);
  } catch (error) {
    if (hasStatus(error, 401) && currentOwner() === owner) await onRefused();
    throw error;
  }
}

export type AuthHeaders = { Authorization?: string };

function authHeaders(): AuthHeaders {
  const { session } = useSession.getState();
  return session ? { Authorization: `Bearer ${session.accessToken}` } : {};
}

/**
 * Runs `attempt` as the present reader, and once more after one shared refresh if it fails with 401.
 * An outcome that arrives after the account has changed is thrown away.
 */
export async function asReader<Result>(
  attempt: (headers: AuthHeaders) => Promise<Result>,
): Promise<Result> {
  const owner = currentOwner();
  const first = authHeaders();
  const result = await attempt(first).catch(async (error: unknown) => {
    if (!hasStatus(error, 401) || !first.Authorization || currentOwner() !== owner) throw error;
    if (authHeaders().Authorization === first.Authorization) {
      await (refreshing ??= refresh(owner).finally(() => (refreshing = null)));
    }
    if (currentOwner() !== owner) throw signedOut();
    return attempt(authHeaders());
  });
  if (currentOwner() !== owner) throw signedOut();
  return result;
}
