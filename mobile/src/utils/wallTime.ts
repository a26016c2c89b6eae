import { daySchema, instantAt, inZone, toIso, type Zone } from "@tribal-news/contract";
import type { WallTime } from "../components/DateFields";
import { strings } from "../i18n/en";

const words = strings.editor.wallTime;

export function toWallTime(iso: string | null, zone: Zone): WallTime {
  if (iso === null) return { day: "", time: "" };
  const wall = inZone(iso, zone);
  return { day: wall.format("YYYY-MM-DD"), time: wall.format("HH:mm") };
}

/** The instant at which the zone's clocks show this, or null when both parts are empty. */
export function fromWallTime(
  { day, time }: WallTime,
  zone: Zone,
): { iso: string | null } | { problem: string } {
  if (day === "" && time === "") return { iso: null };
  if (day === "") return { problem: words.needsDay };
  if (!daySchema.safeParse(day).success) return { problem: words.badDay };
  if (time === "") return { problem: words.needsTime };
  const instant = instantAt(day, time, zone);
  return instant === null ? { problem: words.skipped } : { iso: toIso(instant) };
}
