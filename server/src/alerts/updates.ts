import type { AlertUpdateInput, Post } from "@tribal-news/contract";
import type { Tx } from "../db/schema";
import { conflict } from "../http/refusal";
import { loadStoredPost } from "../posts/queries";
import { savePost } from "../posts/save";
import { applyUpdate, readAlert, sentAlertColumns } from "./state";

/** Adds to an alert's timeline, and tells its audience. */
export async function updateAlert(tx: Tx, id: string, input: AlertUpdateInput): Promise<Post> {
  const now = Date.now();
  const before = await loadStoredPost(tx, id);
  const state = readAlert(before.row, now);
  if (!state || before.row.wentLiveAt === null) {
    throw conflict("alert_not_sent", "Only an alert that has been sent can be updated.");
  }
  const row = {
    ...before.row,
    ...sentAlertColumns(applyUpdate(state, input, now)),
    title: input.title ?? before.row.title,
  };
  return savePost(tx, { ...before, row }, { before, now, notifyAgain: true });
}
