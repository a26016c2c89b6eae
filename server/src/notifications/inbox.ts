import { type InboxItem, type Page, PAGE_SIZE, toIso, UNREAD_WINDOW } from "@tribal-news/contract";
import type { FastifyRequest } from "fastify";
import { type Reader, readerKeys } from "../audience";
import { type Position, toPage } from "../db/paging";
import type { Db } from "../db/schema";
import { crowdCache } from "../http/crowdCache";
import { anyoneLike, type Entry, ownEntriesFinder, readSharedEntries } from "./entries";
import { loadInboxItems } from "./items";
import { readMarksFinder } from "./readMarks";

type Asker = Pick<FastifyRequest, "reader" | "feedVersion">;
type InboxPage = Page<InboxItem> & { unread: number };

/** What everyone with the same groups sees: the newest entries, and a page's worth as items. */
interface Shared {
  entries: Entry[];
  items: InboxItem[];
}

const LATEST = Number.MAX_SAFE_INTEGER;

async function loadShared(db: Db, anyone: Reader, before: number, now: number): Promise<Shared> {
  const entries = await readSharedEntries(db, anyone, before, now);
  return { entries, items: await loadInboxItems(db, anyone, entries.slice(0, PAGE_SIZE)) };
}

/**
 * Reads pages of the Inbox. After an alert everyone asks at once, so a reader costs only what is
 * theirs alone: their own items and their read marks.
 */
export function inboxReader(db: Db): (asker: Asker, from: Position | null) => Promise<InboxPage> {
  const cache = crowdCache<Shared>(db, { bytesOf: (shared) => 2 * JSON.stringify(shared).length });
  const findOwnEntries = ownEntriesFinder(db);
  const findMarks = readMarksFinder(db);

  return async function readPage({ reader, feedVersion }, from): Promise<InboxPage> {
    const [anyone, before] = [anyoneLike(reader), from?.at ?? LATEST];
    const shared = await cache(
      `${readerKeys(anyone).join()} ${before}`,
      (now) => loadShared(db, anyone, before, now),
      feedVersion,
    );
    const span = { after: shared.entries[UNREAD_WINDOW - 1]?.sentAt ?? -1, before };
    const own = reader ? await findOwnEntries(reader, span) : [];
    const entries = [...shared.entries, ...own]
      .sort((a, b) => b.sentAt - a.sentAt)
      .slice(0, UNREAD_WINDOW);
    const { items: listed, nextCursor } = toPage(entries, ({ id, sentAt }) => ({ at: sentAt, id }));
    if (!reader) return { items: shared.items, nextCursor, unread: 0 };

    const ownListed = listed.filter((entry) => own.includes(entry));
    const items = [...shared.items, ...(await loadInboxItems(db, reader, ownListed))];
    const readAt = await findMarks(reader.id, entries);
    return {
      items: listed.flatMap((entry) => {
        const item = items.find(({ id }) => id === entry.id);
        return item ? { ...item, readAt: toIso(readAt(entry)) } : [];
      }),
      nextCursor,
      unread: from
        ? (await readPage({ reader, feedVersion }, null)).unread
        : entries.filter((entry) => readAt(entry) === null).length,
    };
  };
}
