import type { Account } from "../audience";
import type { Tx } from "../db/schema";
import { conflict } from "../http/refusal";

const MAX_TOKENS = 50;

/** A token moves to whoever names it last, and goes when that sign-in ends: phones are shared. */
export async function keepPushToken(tx: Tx, account: Account, token: string): Promise<void> {
  await tx.deleteFrom("pushTokens").where("token", "=", token).execute();
  const kept = await tx
    .selectFrom("pushTokens")
    .select("token")
    .where("userId", "=", account.id)
    .execute();
  if (kept.length >= MAX_TOKENS) {
    throw conflict("too_many_devices", `An account can have at most ${MAX_TOKENS} devices.`);
  }
  await tx
    .insertInto("pushTokens")
    .columns(["token", "userId", "sessionId"])
    .expression(
      tx
        .selectFrom("sessions")
        .select((eb) => [eb.val(token).as("token"), "userId", "id"])
        .where("id", "=", account.sessionId),
    )
    .execute();
}

export async function dropPushToken(tx: Tx, account: Account, token: string): Promise<void> {
  await tx
    .deleteFrom("pushTokens")
    .where("token", "=", token)
    .where("userId", "=", account.id)
    .execute();
}
