import type { Severity } from "@tribal-news/contract";
import type { IconName } from "../components/Icon";
import { strings } from "../i18n/en";

const texts = strings.sending.startingTexts;
const { evacuationAlert, evacuationOrder } = texts;

export interface AlertStart {
  severity: Severity;
  icon: IconName;
  title: string;
  instructions: string;
  /** What the sender should add or check. It is never sent. */
  hint: string;
  allClear: string;
}

// None has a blank in it, so that none can go out with a blank unfilled.
export const ALERT_STARTS: AlertStart[] = [
  { ...evacuationOrder, severity: "emergency", icon: "running" },
  { ...evacuationAlert, severity: "warning", icon: "suitcase" },
  { ...texts.missingPerson, severity: "warning", icon: "search" },
  { ...texts.boilWater, severity: "advisory", icon: "tint" },
  { ...texts.roadClosure, severity: "advisory", icon: "road" },
  { ...texts.powerOutage, severity: "advisory", icon: "bolt" },
];

const placeOf = (words: string, title: string): number =>
  title.toLowerCase().indexOf(words.toLowerCase());

/** The starting text that an alert's title names. */
export const startOf = (title: string): AlertStart | undefined =>
  ALERT_STARTS.find((start) => placeOf(start.title, title) >= 0);

/** An evacuation is an order only as an emergency, so its title follows a change of severity. */
export function titleAt(severity: Severity, title: string): string {
  const [from, to] =
    severity === "emergency"
      ? [evacuationAlert.title, evacuationOrder.title]
      : [evacuationOrder.title, evacuationAlert.title];
  const place = placeOf(from, title);
  return place < 0 ? title : title.slice(0, place) + to + title.slice(place + from.length);
}
