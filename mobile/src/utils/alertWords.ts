import {
  alertStanding,
  type AlertState,
  dayInZone,
  SEVERITIES,
  type Severity,
  toMillis,
} from "@tribal-news/contract";
import { strings } from "../i18n/en";
import { type Clock, formatMoment, formatTime, phoneDiffers, todayOf } from "./when";

const { alerts } = strings;

/** Only the server ends an alert. Past its expiry with no word from there, it stays up and says so. */
export function unconfirmedEnd({ ending, expiresAt }: AlertState, clock: Clock): string | null {
  if (ending || !expiresAt || toMillis(expiresAt) > clock.now) return null;
  const timeIsEnough =
    dayInZone(expiresAt, clock.zone) === todayOf(clock) && !phoneDiffers(expiresAt, clock);
  return alerts.unconfirmedEnd(
    timeIsEnough
      ? alerts.atTime(formatTime(expiresAt, clock.zone))
      : formatMoment(expiresAt, clock),
  );
}

/** "Updated today at 2:05 pm", or "Ended …". */
export function lastChangeOf({ endedAt, updatedAt }: AlertState, clock: Clock): string {
  const { ended, updated } = strings.sending.control;
  return (endedAt ? ended : updated)(formatMoment(endedAt ?? updatedAt, clock));
}

export interface AlertStep extends Pick<AlertState, "severity" | "ending"> {
  key: string;
  at: string;
  /** "Warning", "raised to Emergency", "All clear". */
  change: string;
  text: string | null;
}

function changeOf(step: Pick<AlertStep, "severity" | "ending">, before: Severity): string {
  const standing = alertStanding(step);
  const rise = SEVERITIES.indexOf(before) - SEVERITIES.indexOf(step.severity);
  if (step.ending || rise === 0) return standing;
  return rise > 0 ? alerts.raisedTo(standing) : alerts.loweredTo(standing);
}

/** All that has happened to an alert, newest first. */
export function stepsOf(alert: AlertState, sentAt: string): AlertStep[] {
  const { firstSeverity, severity, updates, ending, endedAt } = alert;
  const steps: Omit<AlertStep, "change">[] = [
    { key: "sent", at: sentAt, severity: firstSeverity, ending: null, text: alerts.firstSent },
    ...updates.map(({ id, createdAt, ...update }) => ({ key: id, at: createdAt, ...update })),
  ];
  if (endedAt && !steps.at(-1)?.ending)
    steps.push({ key: "ended", at: endedAt, severity, ending, text: null });
  return steps
    .map((step, index) => ({
      ...step,
      change: changeOf(step, steps[index - 1]?.severity ?? firstSeverity),
    }))
    .reverse();
}
