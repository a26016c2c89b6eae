import type { Category, PostKind, PostStatus, Topic } from "@tribal-news/contract";
import type { Flag, JsonText, Millis } from "../columns";

export interface PostRow {
  id: string;
  category: Category;
  kind: PostKind;
  status: PostStatus;
  publishAt: Millis | null;
  /** Its place in the console: `publishAt`, or the last save of a post that has none. */
  listedAt: Millis;
  /** When it first went live. */
  wentLiveAt: Millis | null;
  /** When the server must next act on it: its scheduled time, or an alert's expiry. */
  dueAt: Millis | null;
  editedAt: Millis | null;
  authorId: string | null;
  featured: Flag;
  pinned: Flag;
  topic: Topic;
  notify: Flag;
  notified: Flag;
  eventStart: Millis | null;
  eventEnd: Millis | null;
  previousEventStart: Millis | null;
  allDay: Flag;
  cancelled: Flag;
  jobClosesAt: string | null;
  documentKey: string | null;
  formId: string | null;
  /** When a sent alert ended or will expire; `NEVER` while it is in effect with no expiry. */
  alertEndsAt: Millis | null;
  title: string;
  location: string | null;
  /** `{ key, alt }[]` */
  images: JsonText;
  /** An `AlertState`, whose expiry is applied when it is read. */
  alert: JsonText | null;
  body: string;
}

export interface ShelfEntry {
  postId: string;
  shelf: string;
  audienceKey: string;
  /** What the shelf is sorted by. */
  at: number;
  publishAt: Millis;
  /** When an event is over or a job closes, on the shelves that it then leaves. */
  leavesAt: Millis | null;
}

export interface PostTables {
  posts: PostRow;
  postAudiences: { postId: string; audienceKey: string };
  /** A published post's place in each list that can show it; see `feed/shelves.ts`. */
  shelfEntries: ShelfEntry;
  /** The folded words of each post, one a row, to look up rare words. */
  postWords: { word: string; postId: string };
  /** The same words in one string, with a space on both sides of each, to check common words. */
  postWordLists: { postId: string; words: string };
  /** Posts whose words were read under older rules; see `feed/reindex.ts`. */
  postsToIndex: { postId: string };
  likes: { userId: string; postId: string; createdAt: Millis };
}
