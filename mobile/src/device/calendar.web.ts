import { MINUTE, type Zone } from "@tribal-news/contract";
import { fetchEventFile } from "../api/eventFile";
import type { CalendarOutcome, EventPost } from "./calendar.types";
import { handOver } from "./sharing.web";

/** Saves the event as an .ics file. Its id is the post's, so a calendar that has it already updates it. */
export async function putInCalendar(post: EventPost, _zone: Zone): Promise<CalendarOutcome> {
  const mime = "text/calendar";
  const uri = URL.createObjectURL(new Blob([await fetchEventFile(post.id)], { type: mime }));
  await handOver({ uri, name: `${post.title}.ics`, mime });
  setTimeout(() => URL.revokeObjectURL(uri), MINUTE);
  return "saved";
}
