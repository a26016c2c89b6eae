import {
  dayInZone,
  daysBetween,
  HOUR,
  type Instant,
  inZone,
  MINUTE,
  offsetAt,
  toMillis,
  type Zone,
} from "@tribal-news/contract";
import moment from "moment";
import { strings } from "../i18n/en";

const { formats } = strings;

/** What `useClock` gives: the time now, the Nation's zone and the phone's. */
export interface Clock {
  now: number;
  zone: Zone;
  phoneZone: Zone;
}

export const todayOf = ({ now, zone }: Clock): string => dayInZone(now, zone);

export const isThisYear = (day: string, clock: Clock): boolean =>
  todayOf(clock).startsWith(day.slice(0, 4));

/** "January 4" for a `YYYY-MM-DD`, with the year when it is not this one. */
export function formatDay(day: string, clock: Clock): string {
  return moment.utc(day).format(isThisYear(day, clock) ? formats.day : formats.dayWithYear);
}

/** "Thursday, January 21". */
export function formatFullDay(day: string, clock: Clock): string {
  return moment.utc(day).format(isThisYear(day, clock) ? formats.fullDay : formats.fullDayWithYear);
}

/** "today", "yesterday", "tomorrow" or "January 4". */
export function formatNearDay(day: string, clock: Clock): string {
  const near = [formats.yesterday, formats.today, formats.tomorrow];
  return near[daysBetween(todayOf(clock), day) + 1] ?? formatDay(day, clock);
}

export const formatTime = (instant: Instant, zone: Zone): string =>
  inZone(instant, zone).format(formats.time);

export function phoneDiffers(instant: Instant, { zone, phoneZone }: Clock): boolean {
  return offsetAt(instant, zone) !== offsetAt(instant, phoneZone);
}

/** "today at 2:05 pm" in the Nation's zone, with "(4:05 pm your time)" when the phone's differs. */
export function formatMoment(instant: Instant, clock: Clock): string {
  const { zone, phoneZone } = clock;
  const theirs = formats.dayAtTime(
    formatNearDay(dayInZone(instant, zone), clock),
    formatTime(instant, zone),
  );
  return phoneDiffers(instant, clock)
    ? formats.withYourTime(theirs, formatTime(instant, phoneZone))
    : theirs;
}

/** "just now", "12 min ago", "2 hours ago", then the day. */
export function formatAgo(instant: Instant, clock: Clock): string {
  const age = clock.now - toMillis(instant);
  if (age < MINUTE) return formats.justNow;
  if (age < HOUR) return formats.minutesAgo(Math.floor(age / MINUTE));
  if (age < 12 * HOUR) return formats.hoursAgo(Math.floor(age / HOUR));
  return formatNearDay(dayInZone(instant, clock.zone), clock);
}
