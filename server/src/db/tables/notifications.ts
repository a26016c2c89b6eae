import type { TargetType, Topic } from "@tribal-news/contract";
import type { Flag, JsonText, Millis } from "../columns";

/** `filed` is a letter written to the outbox folder, for want of a mail server. */
export type LetterState = "waiting" | "mailed" | "filed" | "failed";

export interface NotificationTables {
  notifications: {
    id: string;
    topic: Topic;
    /** 1 for a post's own notification, which has no words or audience but the post's present ones. */
    mirrorsPost: Flag;
    title: string;
    body: string;
    targetType: TargetType | null;
    targetId: string | null;
    /** The alert update that it tells of; null for the alert's first notification. */
    alertUpdateId: string | null;
    /** What a public alert said at the time, for its CAP message. */
    alertWording: JsonText | null;
    userId: string | null;
    /** Unique, and rising in the order of commits. */
    sentAt: Millis;
  };
  /** `sentAt` is repeated here so that one index gives an audience its newest items. */
  notificationAudiences: { notificationId: string; audienceKey: string; sentAt: Millis };
  /** `sentAt` is repeated here too, so that the marks for a page are one short run of an index. */
  notificationReads: { userId: string; notificationId: string; sentAt: Millis; readAt: Millis };
  /** "Mark all read": everything sent up to `readThrough`. */
  inboxMarks: { userId: string; readThrough: Millis; readAt: Millis };
  /**
   * One for each alert. `round` rises with each update, which overtakes the letters before it. A
   * column for each state counts the present round's letters.
   */
  alertMailings: Record<LetterState, number> & {
    postId: string;
    round: number;
    /** The severity's place in `SEVERITIES`; lower goes first. */
    rank: number;
    queuedAt: Millis;
    /** The last account id that has been given a letter; null once all have. */
    addressedThrough: string | null;
  };
  /** Holds no words: a letter is written from the alert at the moment that it is sent. */
  alertLetters: {
    postId: string;
    userId: string;
    round: number;
    rank: number;
    state: LetterState;
    attempts: number;
    dueAt: Millis;
    /** While in the future, a server is sending to this person and no other may. */
    heldUntil: Millis;
  };
}
