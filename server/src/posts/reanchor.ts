import { DAY, dayInZone, endOfDay, eventSpan, startOfDay, type Zone } from "@tribal-news/contract";
import { touchFeed } from "../community/queries";
import type { Tx } from "../db/schema";
import type { PostRow } from "../db/tables/posts";
import { shelvePost } from "../feed/shelves";
import { loadStoredPost } from "./queries";

function onSameDays(row: PostRow, oldZone: Zone, newZone: Zone): Partial<PostRow> | null {
  const { eventStart, eventEnd, previousEventStart: previous } = row;
  if (eventStart === null) return null;
  const { firstDay, lastDay } = eventSpan({ eventStart, eventEnd, allDay: true }, oldZone);
  return {
    eventStart: startOfDay(firstDay, newZone),
    eventEnd: eventEnd === null ? null : endOfDay(lastDay, newZone),
    previousEventStart:
      previous === null ? null : startOfDay(dayInZone(previous, oldZone), newZone),
  };
}

/** When the Nation's zone changes, all-day events keep their days and jobs their closing day. */
export async function reanchorPostTimes(tx: Tx, oldZone: Zone, newZone: Zone): Promise<void> {
  if (oldZone.name === newZone.name) return;
  const now = Date.now();
  const recently = dayInZone(now - DAY, newZone);
  const affected = await tx
    .selectFrom("posts")
    .select("id")
    .where((eb) => eb("allDay", "=", 1).or("jobClosesAt", ">=", recently))
    .execute();
  for (const { id } of affected) {
    const post = await loadStoredPost(tx, id);
    const times = onSameDays(post.row, oldZone, newZone);
    if (times) await tx.updateTable("posts").set(times).where("id", "=", id).execute();
    await shelvePost(tx, { ...post, row: { ...post.row, ...times } }, newZone, now);
  }
  await touchFeed(tx);
}
