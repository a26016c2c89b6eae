import { SECOND } from "./time";

/**
 * What `GET /live` tells an open app. `account` means that the reader's own groups or role changed,
 * `resync` that events may have been missed, and `heartbeat` only that the stream still works.
 */
export type LiveEventType =
  | "post"
  | "alert"
  | "notification"
  | "form"
  | "request"
  | "ticket"
  | "account"
  | "community"
  | "resync"
  | "heartbeat";

/** A stream that stays silent for much longer than this is dead, and should be opened again. */
export const HEARTBEAT_INTERVAL = 25 * SECOND;

export interface LiveEvent {
  type: LiveEventType;
  id: string | null;
  /** Sent when very many apps are listening: all but alerts should wait a random share of these milliseconds. */
  spread?: number;
}
