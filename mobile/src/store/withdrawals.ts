import {
  MAX_IDS_TO_CHECK,
  type InboxItem,
  type InboxPage,
  type Post,
  type VisiblePosts,
} from "@tribal-news/contract";
import { type Held, mapPosts, postsIn, queriesWithPosts } from "../api/cachedPosts";
import { CallFailure } from "../api/failure";
import { http } from "../api/http";
import { asList, pagesOf } from "../api/keptList";
import { INBOX_KEY } from "../api/notifications";
import { amendQuery, findQuery, serverCache } from "../api/serverCache";
import { strings } from "../i18n/en";

const inboxPages = (): InboxPage[] => pagesOf<InboxPage>(findQuery(INBOX_KEY));
const postOf = ({ targetType, targetId }: InboxItem): string | null =>
  targetType === "post" ? targetId : null;

/** Changes every copy of some posts, or takes it out where `change` gives nothing. */
export function changeCachedPosts(change: (post: Post) => Post | undefined): void {
  for (const query of queriesWithPosts()) {
    const held = query.state.data as Held;
    if (postsIn(held).every((post) => change(post) === post)) continue;
    const changed = mapPosts(held, change);
    if (changed) amendQuery(query, changed);
    else if (query.getObserversCount() === 0) serverCache.getQueryCache().remove(query);
    else {
      // The post is open, and its screen must say what the server would.
      const error = new CallFailure(404, { code: "not_found", message: strings.feed.gone });
      query.setState({ data: undefined, status: "error", error });
    }
  }
}

/** Takes posts out of every cached view, and what was said of them out of the Inbox. */
export function dropPosts(ids: string[]): void {
  const gone = new Set<string | null>(ids);
  changeCachedPosts((post) => (gone.has(post.id) ? undefined : post));

  const inbox = findQuery(INBOX_KEY);
  const stays = (item: InboxItem): boolean => !gone.has(postOf(item));
  if (!inbox || inboxPages().every(({ items }) => items.every(stays))) return;
  amendQuery(
    inbox,
    asList(inboxPages().map((page) => ({ ...page, items: page.items.filter(stays) }))),
  );
}

/** Asks after every post on the phone, and drops the withdrawn. Resolves to the ids of the edited. */
export async function checkCachedPosts(): Promise<string[]> {
  const copies = queriesWithPosts().flatMap(({ state }) => postsIn(state.data as Held));
  const announced = inboxPages().flatMap(({ items }) =>
    items.flatMap((item) => postOf(item) ?? []),
  );
  const ids = [...new Set(copies.map(({ id }) => id).concat(announced))];
  const edits: VisiblePosts["edits"] = {};
  for (let start = 0; start < ids.length; start += MAX_IDS_TO_CHECK) {
    const asked = ids.slice(start, start + MAX_IDS_TO_CHECK);
    const reply = await http.post<VisiblePosts>("/posts/visible", { ids: asked });
    dropPosts(asked.filter((id) => !reply.ids.includes(id)));
    Object.assign(edits, reply.edits);
  }
  return copies.flatMap(({ id, editedAt }) => (id in edits && edits[id] !== editedAt ? id : []));
}
