import { type Post, SECOND, sharingTurns, takingTurns } from "@tribal-news/contract";
import debounce from "lodash.debounce";
import { onFullCheck } from "../api/alertStrip";
import { cachedPosts } from "../api/cachedPosts";
import { hasStatus } from "../api/failure";
import { http } from "../api/http";
import { POST_KEY } from "../api/posts";
import { serverCache } from "../api/serverCache";
import { stopAll } from "../utils/stopAll";
import { isOfflineNow } from "./connection";
import { useSession } from "./session";
import { doubtEveryList, makeRoomFor, stockUp } from "./stock";
import { changeCachedPosts, checkCachedPosts, dropPosts } from "./withdrawals";
import { dropWithdrawnFiles } from "./withdrawnFiles";

/** Posts that are known to have changed, each with the time from which a copy of it is good. */
const changed = new Map<string, number>();

/** For the live stream's word that these posts have changed. The next sync follows them up. */
export async function notePostChanges(ids: string[]): Promise<void> {
  for (const id of ids) changed.set(id, Date.now());
}

async function followChange(id: string, since: number): Promise<void> {
  const held = cachedPosts().get(id);
  try {
    const post = held && held.checkedAt > since ? held.post : await http.get<Post>(`/posts/${id}`);
    makeRoomFor(post);
    changeCachedPosts((copy) => (copy.id === id ? post : copy));
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    dropPosts([id]);
  }
  if (changed.get(id) === since) changed.delete(id);
}

async function sync(isStopped: () => boolean): Promise<void> {
  for (const id of await checkCachedPosts()) if (!changed.has(id)) changed.set(id, Date.now());
  await dropWithdrawnFiles();
  for (const [id, since] of [...changed]) if (!isStopped()) await followChange(id, since);
  await stockUp(isStopped);
  if (!isStopped()) await dropWithdrawnFiles();
}

/** After each check with the server, brings the rest of the phone's posts in line. Returns how to stop. */
export function watchPosts(): () => void {
  let isStopped = false;
  const syncInTurn = sharingTurns(takingTurns(), async () => {
    if (isStopped || isOfflineNow()) return;
    // The next check tries again.
    await sync(() => isStopped).catch(() => {});
  });
  const syncSoon = debounce(() => void syncInTurn(), SECOND);

  const stops = [
    onFullCheck(syncSoon),
    serverCache.getQueryCache().subscribe((event) => {
      if (event.type !== "updated" || event.action.type !== "error") return;
      const [root, id] = event.query.queryKey as string[];
      if (root !== POST_KEY[0] || !id || !hasStatus(event.action.error, 404)) return;
      dropPosts([id]);
      syncSoon();
    }),
    useSession.subscribe(({ session: now }, { session: before }) => {
      if (now?.user.id !== before?.user.id) return changed.clear();
      if (now?.user.groupIds.join() === before?.user.groupIds.join()) return;
      doubtEveryList();
      syncSoon();
    }),
  ];
  return () => {
    isStopped = true;
    syncSoon.cancel();
    stopAll(stops);
  };
}
