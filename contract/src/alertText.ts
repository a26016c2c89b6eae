import type { AlertEnding, AlertState, Severity } from "./alerts";
import type { Community } from "./community";
import { plainText } from "./markdown";
import type { Post } from "./posts";
import { type Instant, inZone, type Zone } from "./time";

const STATE_WORDS: Record<Severity | AlertEnding, string> = {
  emergency: "Emergency",
  warning: "Warning",
  advisory: "Advisory",
  allClear: "All clear",
  expired: "Expired",
  withdrawn: "Withdrawn",
};

const ENDING_WORDS: Record<AlertEnding, string> = {
  allClear: "This alert has ended.",
  expired: "This alert reached its end time and is no longer in effect.",
  withdrawn: "This alert was sent in error and has been withdrawn.",
};

/** "Emergency", "All clear" and so on: how an alert stands, in a word or two. */
export const alertStanding = (alert: Pick<AlertState, "severity" | "ending">): string =>
  STATE_WORDS[alert.ending ?? alert.severity];

/** What to do while an alert is in effect, and afterwards only how it ended. */
export const alertAdvice = (alert: AlertState): string =>
  alert.ending ? ENDING_WORDS[alert.ending] : alert.instructions;

export const spokenTime = (instant: Instant, zone: Zone): string =>
  inZone(instant, zone).format("dddd, MMMM D, YYYY [at] h:mm a");

export const publicPostUrl = (publicUrl: string, id: string): string =>
  `${publicUrl}/public/posts/${id}`;

export const alertHeadline = ({ title, alert }: Pick<Post, "title" | "alert">): string =>
  alert ? `${alertStanding(alert).toUpperCase()}: ${title}` : title;

/** A title that says so when its event is off or has moved. */
export const markedTitle = ({ title, cancelled, previousEventStart }: Post): string =>
  cancelled ? `Cancelled: ${title}` : previousEventStart ? `Moved: ${title}` : title;

/**
 * An alert's present state as plain text, for mail, radio, SMS and sharing. Once it has ended, its
 * instructions and body are left out, so that nobody acts on them. Only a public one has a link.
 */
export function alertAsText(
  post: Post,
  community: Pick<Community, "name" | "phone" | "zoneRules" | "publicUrl">,
): string {
  const { alert } = post;
  if (!alert) return post.title;
  const { name, phone, zoneRules, publicUrl } = community;
  const inEffect = alert.ending === null;
  const update = alert.ending === "expired" ? undefined : alert.updates.at(-1);
  const paragraphs = [
    [alertHeadline(post)],
    [inEffect ? `What to do: ${alert.instructions}` : alertAdvice(alert)],
    [update && (inEffect ? `Latest update: ${update.text}` : update.text)],
    [
      alert.area && `Area: ${alert.area}`,
      inEffect && alert.expiresAt && `Until: ${spokenTime(alert.expiresAt, zoneRules)}`,
    ],
    // The body was written for the first message, and an update may contradict it.
    [inEffect && !update && plainText(post.body)],
    [
      `From ${name}, as of ${spokenTime(alert.endedAt ?? alert.updatedAt, zoneRules)}.`,
      phone && `Band office: ${phone}`,
      post.audienceGroupIds.length === 0 && `Latest: ${publicPostUrl(publicUrl, post.id)}`,
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
