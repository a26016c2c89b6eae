import { dayInZone, endOfDay, HOUR, type Instant, startOfDay, toMillis, type Zone } from "./time";

export interface EventTimes {
  eventStart: Instant;
  eventEnd: Instant | null;
  allDay: boolean;
}

export interface EventSpan {
  start: number;
  /** The first instant at which the event is over. */
  end: number;
  firstDay: string;
  lastDay: string;
}

/**
 * When an event runs. With no end it lasts an hour. An all-day event fills every day of the
 * Nation's that it touches, so its end may be given as any time on its last day or the midnight after.
 */
export function eventSpan(event: EventTimes, zone: Zone): EventSpan {
  const start = toMillis(event.eventStart);
  const end =
    event.eventEnd === null ? start + (event.allDay ? 1 : HOUR) : toMillis(event.eventEnd);
  const days = { firstDay: dayInZone(start, zone), lastDay: dayInZone(end - 1, zone) };
  return event.allDay
    ? { ...days, start: startOfDay(days.firstDay, zone), end: endOfDay(days.lastDay, zone) }
    : { ...days, start, end };
}

/** A job is open through the end of its closing day in the Nation's zone. */
export function isJobOpen(jobClosesAt: string | null, now: number, zone: Zone): boolean {
  return jobClosesAt === null || jobClosesAt >= dayInZone(now, zone);
}
