import { expect, test } from "vitest";
import { findZone } from "../../server/src/community/zones";
import { eventSpan, instantAt, inZone, isJobOpen, toIso } from "../src";

const CITIES = `St_Johns Goose_Bay Halifax Moncton Blanc-Sablon Toronto Iqaluit Atikokan Winnipeg
  Rankin_Inlet Regina Edmonton Cambridge_Bay Inuvik Creston Dawson_Creek Whitehorse Vancouver`;

test.each(CITIES.split(/\s+/))("times and closing days hold in America/%s", (city) => {
  const zone = findZone(`America/${city}`);
  for (const day of ["2027-01-15", "2027-03-14", "2027-07-31", "2027-11-07"]) {
    const lastMinute = instantAt(day, "23:59", zone);
    expect(inZone(lastMinute, zone).format("YYYY-MM-DD HH:mm")).toBe(`${day} 23:59`);
    expect(isJobOpen(day, lastMinute, zone)).toBe(true);
    expect(isJobOpen(day, lastMinute + 60_000, zone)).toBe(false);
  }
});

test("Vancouver no longer falls back in winter", () => {
  const clock = inZone("2027-01-15T01:00:00Z", findZone("America/Vancouver"));
  expect(clock.format("MMMM D, h:mm a")).toBe("January 14, 6:00 pm");
});

test("a July event in Toronto with no end lasts an hour of summer time", () => {
  const zone = findZone("America/Toronto");
  const eventStart = instantAt("2027-07-10", "18:00", zone);
  const { start, end } = eventSpan({ eventStart, eventEnd: null, allDay: false }, zone);
  expect([toIso(start), toIso(end)]).toEqual([
    "2027-07-10T22:00:00.000Z",
    "2027-07-10T23:00:00.000Z",
  ]);
});
