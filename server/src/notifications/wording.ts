import type { AlertState, Post } from "@tribal-news/contract";

/** The parts of an alert that an update can replace. */
export type AlertWording = Pick<Post, "title"> &
  Pick<AlertState, "instructions" | "area" | "expiresAt">;

export function alertWordingOf(title: string, alert: AlertState): AlertWording {
  return { title, instructions: alert.instructions, area: alert.area, expiresAt: alert.expiresAt };
}
