import { randomUUID } from "node:crypto";
import type { Credentials, PasswordReset, Session, Verification } from "@tribal-news/contract";
import type { FastifyInstance } from "fastify";
import type { Tx } from "../db/schema";
import type { CodePurpose } from "../db/tables/accounts";
import { invalid, Refusal } from "../http/refusal";
import { checkLimit, forgiveWrongPasswords, settleGuess } from "./attempts";
import { type CodeRow, countWrongTry, dropCodes, matchingCodes } from "./codes";
import { hashPassword, passwordMatches } from "./passwords";
import { endEverySession, openSession } from "./sessions";
import { createUser, findUserByEmail, type UserRow } from "./users";

let decoyHash: Promise<string> | undefined;

export async function signIn(
  { store, accessTokens }: FastifyInstance,
  { email, password }: Credentials,
): Promise<Session> {
  await checkLimit(store.db, "password", email);
  // An unknown address costs the same hashing as a known one.
  const decoy = await (decoyHash ??= hashPassword(randomUUID()));
  const hash = (await findUserByEmail(store.db, email))?.passwordHash ?? decoy;
  const isRight = await passwordMatches(hash, password);
  return settleGuess(store, {
    kind: "password",
    email,
    async act(tx) {
      // A reset or a deletion may have landed during the hashing.
      const user = await findUserByEmail(tx, email);
      if (!isRight || user?.passwordHash !== hash) return null;
      return openSession(tx, accessTokens, user.id);
    },
    whenWrong: () =>
      new Refusal(401, "wrong_password", "That e-mail and password do not match. Check both."),
  });
}

/** Signs in the account that `admit` gives for the matching codes; with none, the try was wrong. */
function redeemCode(
  { store, secret, accessTokens }: FastifyInstance,
  purpose: CodePurpose,
  guess: Verification,
  admit: (tx: Tx, matches: CodeRow[], user?: UserRow) => Promise<string | null>,
): Promise<Session> {
  const { email } = guess;
  return settleGuess(store, {
    kind: "code",
    email,
    async act(tx) {
      const matches = await matchingCodes(tx, secret, purpose, guess);
      const userId = await admit(tx, matches, await findUserByEmail(tx, email));
      if (!userId) {
        await countWrongTry(tx, purpose, email);
        return null;
      }
      await dropCodes(tx, email);
      await forgiveWrongPasswords(tx, email);
      return openSession(tx, accessTokens, userId);
    },
    whenWrong: () =>
      invalid({ code: "This code is wrong or no longer works. Check it, or ask for a new one." }),
  });
}

export async function confirmRegistration(
  app: FastifyInstance,
  guess: Verification,
): Promise<Session> {
  await checkLimit(app.store.db, "code", guess.email);
  const ownIds: string[] = [];
  for (const { id, passwordHash } of await matchingCodes(
    app.store.db,
    app.secret,
    "register",
    guess,
  )) {
    if (passwordHash && (await passwordMatches(passwordHash, guess.password))) ownIds.push(id);
  }
  return redeemCode(app, "register", guess, async (tx, matches, user) => {
    const { name, passwordHash } = matches.find(({ id }) => ownIds.includes(id)) ?? {};
    if (user || !name || !passwordHash) return null;
    return createUser(tx, { name, email: guess.email, passwordHash });
  });
}

export async function replacePassword(tx: Tx, userId: string, passwordHash: string): Promise<void> {
  await tx.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
  await endEverySession(tx, userId);
}

/** Ends every sign-in of the account, and starts a new one for the person who held the code. */
export async function resetPassword(app: FastifyInstance, guess: PasswordReset): Promise<Session> {
  await checkLimit(app.store.db, "code", guess.email);
  const passwordHash = await hashPassword(guess.password);
  return redeemCode(app, "reset", guess, async (tx, matches, user) => {
    if (!user || matches.length === 0) return null;
    await replacePassword(tx, user.id, passwordHash);
    return user.id;
  });
}
