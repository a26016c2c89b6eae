/**
 * What `GET /live` tells an open app. `account` means that the reader's own groups or role changed,
 * and `resync` that events may have been missed.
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
  | "resync";

export interface LiveEvent {
  type: LiveEventType;
  id: string | null;
}
