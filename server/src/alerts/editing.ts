import { isDeepStrictEqual } from "node:util";
import type { AlertInput, AlertState } from "@tribal-news/contract";
import type { PostRow } from "../db/tables/posts";
import { conflict, invalid } from "../http/refusal";
import { alertFields, checkExpiry, newAlert, readAlert, sentAlertColumns } from "./state";

const isScheduled = (row: PostRow, now: number): boolean => (row.publishAt ?? now) > now;

function guardSentAlert(sent: AlertState, input: AlertInput | null, leavesFeed: boolean): void {
  if (!input || !isDeepStrictEqual(alertFields(input), alertFields(sent))) {
    throw conflict("alert_sent", "This alert has been sent. Change it with an update.");
  }
  if (leavesFeed && !sent.ending) {
    throw conflict(
      "alert_in_effect",
      "This alert is in effect. Give the all-clear or withdraw it.",
    );
  }
}

/** The alert columns of a post saved from the editor. A sent alert changes only by updates. */
export function alertColumns(
  input: AlertInput | null,
  row: PostRow,
  before: PostRow | undefined,
  now: number,
): Partial<PostRow> {
  const sent = before?.wentLiveAt ? readAlert(before, now) : null;
  if (sent) guardSentAlert(sent, input, row.status !== "published" || isScheduled(row, now));
  if (!input) return {};
  if (isScheduled(row, now)) {
    throw invalid({ publishAt: "An alert cannot be scheduled. Send it when it is needed." });
  }
  if (sent && row.publishAt !== before?.publishAt) {
    // Other alerting systems refer to the first message by its time.
    throw conflict("alert_sent", "This alert has been sent, so its time cannot change.");
  }
  if (sent) return sentAlertColumns(sent);
  if (before?.wentLiveAt) {
    throw conflict("already_published", "A published post cannot become an alert. Send a new one.");
  }
  const state = newAlert(input, row.publishAt ?? now);
  if (row.status !== "published") return { alert: JSON.stringify(state) };
  checkExpiry(state, now, "alert.expiresAt");
  return sentAlertColumns(state);
}
