import {
  type Category,
  eventSpan,
  type Instant,
  inZone,
  isJobOpen,
  type Post,
  spokenTime,
  startOfDay,
  type Zone,
} from "@tribal-news/contract";
import { markup, type Part } from "./markup";

const CATEGORY_NAMES: Record<Category, string> = {
  news: "News",
  event: "Event",
  job: "Job",
  document: "Document",
  form: "Form",
};

export const spokenDay = (instant: Instant, zone: Zone): string =>
  inZone(instant, zone).format("dddd, MMMM D, YYYY");

export function pillsOf(post: Post, zone: Zone): Part {
  const kindName = { standard: null, pressRelease: "Press release", alert: "Past alert" }[
    post.kind
  ];
  const cautions = [
    post.cancelled ? "Cancelled" : post.previousEventStart && "Moved",
    !isJobOpen(post.jobClosesAt, Date.now(), zone) && "Closed",
  ];
  return [
    post.pinned && markup`<span class="pill">Pinned</span>`,
    markup`<span class="pill ${post.category}">${kindName ?? CATEGORY_NAMES[post.category]}</span>`,
    cautions.map((caution) => caution && markup`<span class="pill caution">${caution}</span>`),
  ];
}

function eventTime({ eventStart, eventEnd, allDay }: Post, zone: Zone): string | null {
  if (eventStart === null) return null;
  const { start, end, firstDay, lastDay } = eventSpan({ eventStart, eventEnd, allDay }, zone);
  const isOneDay = firstDay === lastDay;
  if (allDay) {
    return spokenDay(start, zone) + (isOneDay ? ", all day" : ` to ${spokenDay(end - 1, zone)}`);
  }
  const ending = isOneDay ? inZone(end, zone).format("h:mm a") : spokenTime(end, zone);
  return spokenTime(start, zone) + (eventEnd === null ? "" : ` to ${ending}`);
}

/** When and where, as lines of plain text. */
export function factsOf(post: Post, zone: Zone): string[] {
  const { previousEventStart, allDay, jobClosesAt, location } = post;
  const closing = isJobOpen(jobClosesAt, Date.now(), zone) ? "Closes" : "Closed";
  return [
    eventTime(post, zone),
    previousEventStart && `Was ${(allDay ? spokenDay : spokenTime)(previousEventStart, zone)}`,
    jobClosesAt && `${closing} ${spokenDay(startOfDay(jobClosesAt, zone), zone)}`,
    location,
  ].flatMap((fact) => fact || []);
}
