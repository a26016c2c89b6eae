import type { InboxItem } from "@tribal-news/contract";

/** What a notification carries besides its words. A summary has nulls, and opens the Inbox. */
export interface PushMessage extends Pick<InboxItem, "targetType" | "targetId"> {
  itemId: string | null;
}

export type PushListener = (message: PushMessage) => void;

/** How notifications reach this phone. Each `on…` returns how to stop listening. */
export interface PushGateway {
  /** Asks for permission, and resolves to the token that a server would push to, if there is one. */
  register(): Promise<string | null>;
  onReceive(listener: PushListener): () => void;
  /** Hears of taps, and once of the tap that started the app. */
  onOpen(listener: PushListener): () => void;
}
