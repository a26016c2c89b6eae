import type { Zone } from "@tribal-news/contract";
import moment from "moment-timezone";

// Keeps the reply small. Times outside these years take the offset at the nearer end.
const FIRST_INSTANT = Date.UTC(2000, 0);
const LAST_INSTANT = Date.UTC(2050, 0);

/** A zone's rules from the maintained data package, or null for a name that it does not know. */
export function findZone(name: string): Zone | null {
  const zone = moment.tz.zone(name);
  if (!zone) return null;
  const untils = zone.untils.filter((until) => until > FIRST_INSTANT && until < LAST_INSTANT);
  const offsets = [FIRST_INSTANT, ...untils].map((instant) => 0 - zone.utcOffset(instant));
  return { name: zone.name, untils, offsets };
}

export const UTC: Zone = { name: "UTC", untils: [], offsets: [0] };

export function machineZone(): Zone {
  return findZone(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? UTC;
}

// The zone data lists these under Canada too, as their clocks agree with places there.
const ABROAD = ["America/Panama", "America/Phoenix", "America/Puerto_Rico"];

/** Every zone that some country uses, Canada's first. */
export function zoneNames(): string[] {
  const everywhere = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  const canadian = moment.tz.zonesForCountry("CA").filter((name) => !ABROAD.includes(name));
  return [...new Set([...canadian, ...everywhere.sort(), UTC.name])];
}
