import { CATEGORIES, MINUTE, SECOND } from "@tribal-news/contract";
import debounce from "lodash.debounce";
import { cachedPosts, dropCachedPosts } from "../api/cachedPosts";
import { alertsQuery, type FeedFilter, feedQuery } from "../api/feed";
import { http } from "../api/http";
import { favouritesQuery, likedIdsQuery } from "../api/likes";
import { serverCache } from "../api/serverCache";
import { forgetFiles } from "./keptFiles";
import { currentUser } from "./session";

const IDS_PER_CALL = 500;
const STOCK_LASTS = 15 * MINUTE;

const EVERY_VIEW: FeedFilter[] = [
  {},
  ...CATEGORIES.map((category) => ({ category })),
  { category: "event", view: "upcoming" },
  { category: "job", view: "open" },
];

async function dropWithdrawn(): Promise<void> {
  const posts = [...cachedPosts().values()].map(({ post }) => post);
  for (let start = 0; start < posts.length; start += IDS_PER_CALL) {
    const asked = posts.slice(start, start + IDS_PER_CALL);
    const { ids } = await http.post<{ ids: string[] }>("/posts/visible", {
      ids: asked.map(({ id }) => id),
    });
    const gone = asked.filter(({ id }) => !ids.includes(id));
    if (gone.length === 0) continue;
    dropCachedPosts(new Set(gone.map(({ id }) => id)));
    await forgetFiles(gone.flatMap((post) => post.imageKeys.concat(post.documentKey ?? [])));
  }
}

/** Fetches the views that the reader has not opened, one at a time, for when there is no signal. */
async function stockUp(isStopped: () => boolean): Promise<void> {
  const isDue = (key: readonly unknown[]): boolean =>
    !isStopped() && Date.now() - (serverCache.getQueryState(key)?.dataUpdatedAt ?? 0) > STOCK_LASTS;
  for (const query of EVERY_VIEW.map(feedQuery)) {
    if (isDue(query.queryKey)) await serverCache.fetchInfiniteQuery({ ...query, pages: 1 });
  }
  if (!currentUser()) return;
  if (isDue(likedIdsQuery.queryKey)) await serverCache.fetchQuery(likedIdsQuery);
  if (isDue(favouritesQuery.queryKey)) await serverCache.fetchInfiniteQuery(favouritesQuery);
}

/** After each check with the server, brings the rest of the phone's posts in line. Returns how to stop. */
export function watchPosts(): () => void {
  let isStopped = false;
  const tidy = debounce(() => {
    dropWithdrawn()
      .then(() => stockUp(() => isStopped))
      // The next check tries again.
      .catch(() => {});
  }, SECOND);
  const unsubscribe = serverCache.getQueryCache().subscribe((event) => {
    const isFetched =
      event.type === "updated" && event.action.type === "success" && !event.action.manual;
    if (isFetched && event.query.queryKey[0] === alertsQuery.queryKey[0]) tidy();
  });
  return () => {
    isStopped = true;
    tidy.cancel();
    unsubscribe();
  };
}
