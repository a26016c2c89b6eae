import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";
import { CODE_LENGTH, DAY, MINUTE } from "@tribal-news/contract";
import type { Selectable } from "kysely";
import type { Db, Tables, Tx } from "../db/schema";
import type { CodePurpose } from "../db/tables/accounts";
import { checkLimit, countAttempt } from "./attempts";
import { findUserByEmail } from "./users";

export type CodeRow = Selectable<Tables["codes"]>;

export const CODE_LIFETIME = 15 * MINUTE;
const MAX_WRONG_TRIES = 5;
/** How long after its last code a registration can still be sent a new one. */
const KEPT_FOR = DAY;

/** Worked out when needed, so that the database never holds a code and a letter can be tried again. */
export function digitsOf(secret: string, { seed }: CodeRow): string {
  const number = createHmac("sha256", secret).update(`code:${seed}`).digest().readUIntBE(0, 6);
  return String(number % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, "0");
}

const freshCode = (): Pick<CodeRow, "seed" | "wrongTries" | "issuedAt"> => ({
  seed: randomUUID(),
  wrongTries: 0,
  issuedAt: Date.now(),
});

async function allowLetter(tx: Tx, email: string): Promise<void> {
  await checkLimit(tx, "letter", email);
  await countAttempt(tx, "letter", email);
}

// Each of the next three returns the id of the code to mail, if there is one.

/** Registrations of one address stand side by side: a stranger's never replaces the owner's. */
export async function issueRegistrationCode(
  tx: Tx,
  registration: Pick<CodeRow, "email" | "name" | "passwordHash">,
): Promise<string> {
  await allowLetter(tx, registration.email);
  const id = randomUUID();
  await tx
    .insertInto("codes")
    .values({ ...registration, ...freshCode(), id, purpose: "register", mailAt: Date.now() })
    .execute();
  return id;
}

export async function issueResetCode(tx: Tx, email: string): Promise<string | null> {
  await allowLetter(tx, email);
  if (!(await findUserByEmail(tx, email))) return null;
  await dropCodes(tx, email);
  const id = randomUUID();
  await tx
    .insertInto("codes")
    .values({ ...freshCode(), id, email, purpose: "reset", mailAt: Date.now() })
    .execute();
  return id;
}

/** One new code replaces all that wait; the password then tells the registrations apart. */
export async function reissueCode(tx: Tx, email: string): Promise<string | null> {
  await allowLetter(tx, email);
  const waiting = await tx
    .selectFrom("codes")
    .select(["id", "purpose"])
    .where("email", "=", email)
    .execute();
  const chosen = waiting.find(({ purpose }) => purpose === "reset") ?? waiting[0];
  if (!chosen) return null;
  await tx
    .updateTable("codes")
    .set({ ...freshCode(), mailAt: null })
    .where("email", "=", email)
    .execute();
  await tx.updateTable("codes").set({ mailAt: Date.now() }).where("id", "=", chosen.id).execute();
  return chosen.id;
}

/** The codes of an address that still work and have these digits, newest first. */
export async function matchingCodes(
  db: Db,
  secret: string,
  purpose: CodePurpose,
  { email, code }: { email: string; code: string },
): Promise<CodeRow[]> {
  const rows = await db
    .selectFrom("codes")
    .selectAll()
    .where("email", "=", email)
    .where("purpose", "=", purpose)
    .where("wrongTries", "<", MAX_WRONG_TRIES)
    .where("issuedAt", ">", Date.now() - CODE_LIFETIME)
    .orderBy("issuedAt", "desc")
    .execute();
  return rows.filter((row) =>
    timingSafeEqual(Buffer.from(digitsOf(secret, row)), Buffer.from(code)),
  );
}

export async function countWrongTry(tx: Tx, purpose: CodePurpose, email: string): Promise<void> {
  await tx
    .updateTable("codes")
    .set((eb) => ({ wrongTries: eb("wrongTries", "+", 1) }))
    .where("email", "=", email)
    .where("purpose", "=", purpose)
    .execute();
}

export async function dropCodes(tx: Tx, email: string): Promise<void> {
  await tx.deleteFrom("codes").where("email", "=", email).execute();
}

export async function clearOldCodes(tx: Tx): Promise<void> {
  await tx
    .deleteFrom("codes")
    .where("issuedAt", "<=", Date.now() - KEPT_FOR)
    .execute();
}
