import { createHash, randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE } from "@tribal-news/contract";
import type { Db, Tx } from "../db/schema";
import type { Store } from "../db/store";
import type { AttemptKind } from "../db/tables/accounts";
import { type Refusal, tooMany } from "../http/refusal";

// Counted by e-mail address, with or without an account, so that a limit tells nothing about one.

interface Limit {
  max: number;
  within: number;
  message: string;
}

const LIMITS: Record<AttemptKind, Limit[]> = {
  password: [
    {
      max: 10,
      within: 15 * MINUTE,
      message: "Too many wrong passwords. Wait 15 minutes, or reset your password.",
    },
  ],
  // Apart from sign-in, so that a stranger's guesses cannot stop a signed-in person.
  confirmation: [
    {
      max: 10,
      within: 15 * MINUTE,
      message: "Too many wrong passwords. Wait 15 minutes and try again.",
    },
  ],
  code: [
    { max: 10, within: DAY, message: "Too many wrong codes for this address. Try again tomorrow." },
  ],
  letter: [
    { max: 20, within: DAY, message: "Too many codes were asked for today. Try again tomorrow." },
    {
      max: 10,
      within: HOUR,
      message: "Too many codes were asked for. Use the newest one, or try again in an hour.",
    },
  ],
};
const LONGEST_WINDOW = DAY;

const hashEmail = (email: string): string => createHash("sha256").update(email).digest("base64url");

export async function checkLimit(db: Db, kind: AttemptKind, email: string): Promise<void> {
  const now = Date.now();
  const recent = await db
    .selectFrom("attempts")
    .select("at")
    .where("emailHash", "=", hashEmail(email))
    .where("kind", "=", kind)
    .where("at", ">", now - LONGEST_WINDOW)
    .execute();
  for (const { max, within, message } of LIMITS[kind]) {
    if (recent.filter(({ at }) => at > now - within).length >= max) throw tooMany(message);
  }
}

export async function countAttempt(tx: Tx, kind: AttemptKind, email: string): Promise<void> {
  await tx
    .insertInto("attempts")
    .values({ id: randomUUID(), kind, emailHash: hashEmail(email), at: Date.now() })
    .execute();
}

export interface Guess<Result> {
  kind: AttemptKind;
  email: string;
  /** Acts on a right guess, and gives null for a wrong one. */
  act: (tx: Tx) => Promise<Result | null>;
  whenWrong: () => Refusal;
}

/** Limit, outcome and count share one transaction, so guesses sent all at once gain nothing. */
export async function settleGuess<Result>(
  store: Store,
  { kind, email, act, whenWrong }: Guess<Result>,
): Promise<Result> {
  const result = await store.write(async (tx) => {
    await checkLimit(tx, kind, email);
    const outcome = await act(tx);
    if (outcome === null) await countAttempt(tx, kind, email);
    return outcome;
  });
  if (result === null) throw whenWrong();
  return result;
}

/** For someone who has just proved that the address is theirs. */
export async function forgiveWrongPasswords(tx: Tx, email: string): Promise<void> {
  await tx
    .deleteFrom("attempts")
    .where("emailHash", "=", hashEmail(email))
    .where("kind", "in", ["password", "confirmation"])
    .execute();
}

export async function clearOldAttempts(tx: Tx): Promise<void> {
  await tx
    .deleteFrom("attempts")
    .where("at", "<=", Date.now() - LONGEST_WINDOW)
    .execute();
}
