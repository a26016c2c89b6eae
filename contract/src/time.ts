import moment, { type Moment } from "moment";
import { z } from "./zod";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * A zone's rules as the server sends them, because runtimes' own zone data goes stale.
 * `offsets[i]` (minutes east of UTC) holds until the instant `untils[i]`; the last holds for good.
 */
export const zoneSchema = z.object({
  name: z.string(),
  untils: z.array(z.number()),
  offsets: z.array(z.number()),
});
export type Zone = z.infer<typeof zoneSchema>;

/** Epoch milliseconds or an ISO 8601 string. */
export type Instant = number | string;

export function toMillis(instant: Instant): number {
  return typeof instant === "number" ? instant : Date.parse(instant);
}

export function toIso(millis: number): string;
export function toIso(millis: number | null): string | null;
export function toIso(millis: number | null): string | null {
  return millis === null ? null : new Date(millis).toISOString();
}

export function offsetAt(instant: Instant, zone: Zone): number {
  const millis = toMillis(instant);
  const period = zone.untils.findIndex((until) => millis < until);
  return zone.offsets[period === -1 ? zone.untils.length : period] ?? 0;
}

/** The zone's wall clock at an instant, for formatting. */
export function inZone(instant: Instant, zone: Zone): Moment {
  return moment.utc(toMillis(instant)).utcOffset(offsetAt(instant, zone));
}

export function dayInZone(instant: Instant, zone: Zone): string {
  return inZone(instant, zone).format("YYYY-MM-DD");
}

export function addDays(day: string, days: number): string {
  return moment.utc(day).add(days, "days").format("YYYY-MM-DD");
}

export function daysBetween(fromDay: string, toDay: string): number {
  return moment.utc(toDay).diff(moment.utc(fromDay), "days");
}

/**
 * The instant at which the zone's clocks show `day` and `time` (`HH:mm`): the first of the two when
 * clocks go back, and null when they skip that time.
 */
export function instantAt(day: string, time: string, zone: Zone): number | null {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const offset = [offsetAt(wall - DAY, zone), offsetAt(wall + DAY, zone)].find(
    (candidate) => offsetAt(wall - candidate * MINUTE, zone) === candidate,
  );
  return offset === undefined ? null : wall - offset * MINUTE;
}

export function startOfDay(day: string, zone: Zone): number {
  const wall = Date.parse(`${day}T00:00:00Z`);
  return instantAt(day, "00:00", zone) ?? wall - offsetAt(wall - DAY, zone) * MINUTE;
}

/** The first instant after `day`. */
export function endOfDay(day: string, zone: Zone): number {
  return startOfDay(addDays(day, 1), zone);
}
