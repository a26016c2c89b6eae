import { randomUUID } from "node:crypto";
import {
  type AlertInput,
  type AlertState,
  type AlertUpdateInput,
  EMERGENCY_NEVER_EXPIRES,
  MAX_ALERT_UPDATES,
  type Post,
  SEVERITIES,
  toIso,
} from "@tribal-news/contract";
import type { PostRow } from "../db/tables/posts";
import { conflict, invalid } from "../http/refusal";

/** Later than any real time, and still exact in a double and in a cursor. */
export const NEVER = 9e15;

type AlertColumns = Pick<PostRow, "alert" | "alertEndsAt" | "dueAt">;
type AlertFields = Pick<AlertState, "severity" | "instructions" | "area" | "expiresAt">;

export function alertFields({ severity, instructions, area, expiresAt }: AlertInput): AlertFields {
  const expiry = expiresAt ? toIso(Date.parse(expiresAt)) : null;
  return { severity, instructions, area: area || null, expiresAt: expiry };
}

export function newAlert(input: AlertInput, startsAt: number): AlertState {
  return {
    ...alertFields(input),
    firstSeverity: input.severity,
    updatedAt: toIso(startsAt),
    endedAt: null,
    ending: null,
    updates: [],
  };
}

export const isInEffect = ({ alertEndsAt }: AlertColumns, now: number): boolean =>
  alertEndsAt !== null && alertEndsAt > now;

/** Expiry is applied on reading, so that it holds on the dot whether or not a job has run. */
export function readAlert({ alert, alertEndsAt }: AlertColumns, now: number): AlertState | null {
  if (alert === null) return null;
  const state = JSON.parse(alert) as AlertState;
  const hasExpired = state.ending === null && alertEndsAt !== null && alertEndsAt <= now;
  return hasExpired ? { ...state, endedAt: state.expiresAt, ending: "expired" } : state;
}

export function sentAlertColumns(state: AlertState): AlertColumns {
  const end = state.endedAt ?? state.expiresAt;
  const endsAt = end === null ? null : Date.parse(end);
  return {
    alert: JSON.stringify(state),
    alertEndsAt: endsAt ?? NEVER,
    dueAt: state.ending ? null : endsAt,
  };
}

export function checkExpiry(state: AlertState, now: number, field: string): void {
  if (state.expiresAt === null) return;
  if (state.severity === "emergency") throw invalid({ [field]: EMERGENCY_NEVER_EXPIRES });
  if (Date.parse(state.expiresAt) <= now) {
    throw invalid({ [field]: "Choose a time that is still to come." });
  }
}

export function applyUpdate(state: AlertState, input: AlertUpdateInput, now: number): AlertState {
  if (state.ending) {
    throw conflict(
      "alert_ended",
      "This alert has ended. Send a new alert if there is more to say.",
    );
  }
  if (input.allClear && input.withdrawn) {
    throw invalid({ withdrawn: "Choose either the all-clear or a withdrawal." });
  }
  const ending = input.allClear ? "allClear" : input.withdrawn ? "withdrawn" : null;
  const { severity = state.severity, instructions = state.instructions, area = state.area } = input;
  // A warning that becomes an emergency must not run out at the warning's time.
  const standingExpiry = severity === "emergency" ? null : state.expiresAt;
  const expiresAt = ending || input.expiresAt === undefined ? standingExpiry : input.expiresAt;
  const createdAt = toIso(now);
  const next: AlertState = {
    ...state,
    ...alertFields({ severity, instructions, area, expiresAt }),
    updatedAt: createdAt,
    endedAt: ending && createdAt,
    ending,
    updates: [
      ...state.updates,
      { id: randomUUID(), createdAt, text: input.text, severity, ending },
    ],
  };
  if (ending) return next;

  if (severity !== state.severity && input.instructions === undefined) {
    throw invalid({ instructions: "The severity has changed. Say what people should do now." });
  }
  if (next.updates.length > MAX_ALERT_UPDATES) {
    const message = `An alert holds ${MAX_ALERT_UPDATES} updates. Send a new alert, then end this one.`;
    throw conflict("timeline_full", message);
  }
  checkExpiry(next, now, "expiresAt");
  return next;
}

const urgency = ({ alert }: Post): number =>
  alert && !alert.ending ? SEVERITIES.indexOf(alert.severity) : SEVERITIES.length;

const lastChange = ({ alert }: Post): number =>
  alert ? Date.parse(alert.endedAt ?? alert.updatedAt) : 0;

/** The most severe first and ended ones last, each by its latest change. */
export function inOrderOfUrgency(alerts: Post[]): Post[] {
  return alerts.toSorted((a, b) => urgency(a) - urgency(b) || lastChange(b) - lastChange(a));
}
