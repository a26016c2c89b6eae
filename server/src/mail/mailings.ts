import { type Severity, SEVERITIES } from "@tribal-news/contract";
import type { Tx } from "../db/schema";

/** Sorts before every account id. */
const FROM_THE_START = "";

/** Starts a new round of mail for an alert. It writes one row, whatever the size of the audience. */
export async function queueAlertMail(tx: Tx, postId: string, severity: Severity): Promise<void> {
  const fresh = {
    rank: SEVERITIES.indexOf(severity),
    queuedAt: Date.now(),
    addressedThrough: FROM_THE_START,
    waiting: 0,
    mailed: 0,
    filed: 0,
    failed: 0,
  };
  await tx
    .insertInto("alertMailings")
    .values({ ...fresh, postId, round: 1 })
    .onConflict((conflict) =>
      conflict
        .column("postId")
        .doUpdateSet((eb) => ({ ...fresh, round: eb("alertMailings.round", "+", 1) })),
    )
    .execute();
}
