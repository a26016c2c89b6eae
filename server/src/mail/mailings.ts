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

/** Goes through a changed audience again. Whoever has this round's letter gets no second one. */
export async function readdressAlertMail(tx: Tx, postId: string): Promise<void> {
  await tx
    .updateTable("alertMailings")
    .set({ addressedThrough: FROM_THE_START, queuedAt: Date.now() })
    .where("postId", "=", postId)
    .execute();
}
