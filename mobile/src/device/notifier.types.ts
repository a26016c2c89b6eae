import type { PushListener, PushMessage } from "../push/PushGateway";

export interface PhoneNotification {
  /** A notification replaces any shown under the same key. */
  key: string;
  title: string;
  body: string;
  isAlert: boolean;
  message: PushMessage;
}

type AlertReach = "allowed" | "blocked" | "unsupported";

/** The phone's notification tray. */
export interface Notifier {
  /** Makes the channels, and asks for permission if the phone still lets it ask. */
  prepare(): Promise<void>;
  alertReach(): Promise<AlertReach>;
  show(notification: PhoneNotification): Promise<void>;
  dismiss(key: string): Promise<void>;
  dismissAll(): Promise<void>;
  onTap(listener: PushListener): () => void;
  /** Call as the bundle loads: the phone may start it with no screen, only to run `check`. */
  defineBackgroundCheck(check: () => Promise<void>): void;
  scheduleBackgroundCheck(): Promise<void>;
}
