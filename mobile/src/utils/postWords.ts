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

const { common, feed, formats } = strings;
const EXCERPT_LENGTH = 110;
const GROUPS_NAMED = 3;

export function kindOf({ kind, category, alert }: Post): string {
  if (kind === "alert") return alert?.endedAt ? feed.endedAlert : feed.alert;
  return kind === "pressRelease" ? feed.pressRelease : feed.kinds[category];
}

/** Short enough for a pill: a post may be for 50 groups. */
export function audienceOf({ audienceNames: names }: Post, most: number = GROUPS_NAMED): string {
  if (names.length <= most) return names.join(", ") || common.everyone;
  const named = names.slice(0, most - 1);
  return common.andMore(named.join(", "), names.length - named.length);
}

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

/** In the Nation's zone, naming each day once. */
function daysAndHours(
  span: EventSpan,
  { eventEnd, allDay }: Post,
  clock: Clock,
): Pick<EventWords, "days" | "hours"> {
  const { zone } = clock;
  const first = formatFullDay(span.firstDay, clock);
  if (eventEnd === null || span.lastDay === span.firstDay) {
    const hours = allDay ? feed.allDay : hoursIn(zone, span, eventEnd !== null, clock);
    return { days: first, hours };
  }
  if (allDay) {
    return { days: formats.range(first, formatFullDay(span.lastDay, clock)), hours: feed.allDay };
  }
  const at = (instant: number): string =>
    formats.dayAtTime(formatFullDay(dayInZone(instant, zone), clock), formatTime(instant, zone));
  return { days: at(span.start), hours: formats.until(at(span.end)) };
}

export function eventWords(post: Post, clock: Clock): EventWords | null {
  const { eventStart, eventEnd, allDay } = post;
  if (eventStart === null) return null;
  const span = eventSpan({ eventStart, eventEnd, allDay }, clock.zone);
  const hasEnd = eventEnd !== null;
  const hasOwnTime = !allDay && phoneDiffers(span.start, clock);
  return {
    ...span,
    ...daysAndHours(span, post, clock),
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
