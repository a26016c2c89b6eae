import {
  dayInZone,
  daysBetween,
  type EventSpan,
  eventSpan,
  inZone,
  isJobOpen,
  plainText,
  type Post,
  type Zone,
} from "@tribal-news/contract";
import { strings } from "../i18n/en";
import { fileFacts } from "./fileFacts";
import { dotted, present } from "./text";
import {
  type Clock,
  formatDay,
  formatFullDay,
  formatTime,
  isThisYear,
  phoneDiffers,
  todayOf,
} from "./when";

const { feed, formats } = strings;
const EXCERPT_LENGTH = 110;

export function kindOf({ kind, category, alert }: Post): string {
  if (kind === "alert") return alert?.endedAt ? feed.endedAlert : feed.alert;
  return kind === "pressRelease" ? feed.pressRelease : feed.kinds[category];
}

export const audienceOf = ({ audienceNames }: Post): string =>
  audienceNames.join(", ") || strings.common.everyone;

export interface EventWords extends EventSpan {
  days: string;
  hours: string;
  yourHours: string | null;
}

/** "6:00 – 8:00 pm", or with both dates when it runs past midnight or falls on another day there. */
function hoursIn(zone: Zone, span: EventSpan, hasEnd: boolean, clock: Clock): string {
  const { start, end, firstDay } = span;
  const needsDays = [start, hasEnd ? end - 1 : start].some(
    (instant) => dayInZone(instant, zone) !== firstDay,
  );
  const at = (instant: number): string =>
    needsDays
      ? formats.dayAtTime(formatDay(dayInZone(instant, zone), clock), formatTime(instant, zone))
      : formatTime(instant, zone);
  if (!hasEnd) return at(start);
  const sharesPeriod =
    !needsDays && inZone(start, zone).format("Da") === inZone(end, zone).format("Da");
  return formats.range(
    sharesPeriod ? inZone(start, zone).format(formats.timeWithoutPeriod) : at(start),
    at(end),
  );
}

export function eventWords(post: Post, clock: Clock): EventWords | null {
  const { eventStart, eventEnd, allDay } = post;
  if (eventStart === null) return null;
  const span = eventSpan({ eventStart, eventEnd, allDay }, clock.zone);
  const hasEnd = eventEnd !== null;
  const first = formatFullDay(span.firstDay, clock);
  const hasOwnTime = !allDay && phoneDiffers(span.start, clock);
  return {
    ...span,
    days:
      hasEnd && span.lastDay !== span.firstDay
        ? formats.range(first, formatFullDay(span.lastDay, clock))
        : first,
    hours: allDay ? feed.allDay : hoursIn(clock.zone, span, hasEnd, clock),
    yourHours: hasOwnTime ? formats.yourTime(hoursIn(clock.phoneZone, span, hasEnd, clock)) : null,
  };
}

export function closingWords({ jobClosesAt }: Post, clock: Clock): string {
  if (jobClosesAt === null) return feed.openUntilFilled;
  const day = formatFullDay(jobClosesAt, clock);
  return isJobOpen(jobClosesAt, clock.now, clock.zone)
    ? dotted(feed.closesIn(daysBetween(todayOf(clock), jobClosesAt)), day)
    : feed.closedOn(day);
}

/** The lines under a card's title: what a reader most needs of this type of post. */
export function gistOf(post: Post, clock: Clock): string[] {
  const event = eventWords(post, clock);
  if (event) return present(dotted(event.days, event.hours), event.yourHours, post.location);
  if (post.category === "job") return present(closingWords(post, clock), post.location);
  if (post.category === "document" && post.document) {
    return [dotted(post.document.name, fileFacts(post.document))];
  }
  return present(plainText(post.body, EXCERPT_LENGTH));
}

/** The same for an event whose date is already on a tile beside it. */
export function gistBesideTile(event: EventWords, place: string | null, clock: Clock): string[] {
  const isOneNearDay = event.firstDay === event.lastDay && isThisYear(event.firstDay, clock);
  const days = isOneNearDay
    ? inZone(event.start, clock.zone).format(feed.tile.weekday)
    : event.days;
  return present(dotted(days, event.hours), event.yourHours, place);
}
