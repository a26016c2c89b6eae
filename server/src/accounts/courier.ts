import { setTimeout as pause } from "node:timers/promises";
import { MINUTE, SECOND } from "@tribal-news/contract";
import type { FastifyInstance } from "fastify";
import { forLog } from "../logging";
import { loadCommunity } from "../community/queries";
import type { Db } from "../db/schema";
import { createMailer, type Letter } from "../mail/mailer";
import { CODE_LIFETIME, type CodeRow, digitsOf } from "./codes";
import { alreadyRegisteredLetter, registrationLetter, resetLetter } from "./letters";
import { findUserByEmail } from "./users";

/** Longer than the mailer's own timeouts, so that two servers do not send one letter at once. */
const CLAIM = MINUTE;
const RETRY_AFTER = 15 * SECOND;
const LONGEST_WAIT = 2 * SECOND;
const STEADY_REPLY = 200;

export interface Courier {
  /** Mails a code, waiting a moment at most. For requests that always lead to a letter. */
  mail(codeId: string): Promise<void>;
  /** Takes the same time whether or not `issue` gives a code to mail, however slow the mail is. */
  mailDiscreetly(issue: () => Promise<string | null>): Promise<void>;
}

/** Mails codes, and tries again by itself for as long as a code lasts. */
export function startCourier(app: FastifyInstance): Courier {
  const { store } = app;
  const mailer = createMailer(app.settings, app.jobs.outOfTime);
  const underWay = new Set<Promise<void>>();

  async function letterFor(row: CodeRow): Promise<Omit<Letter, "to">> {
    const { name } = await loadCommunity(store.db);
    const digits = digitsOf(app.secret, row);
    if (row.purpose === "reset") return resetLetter(name, digits);
    const isTaken = await findUserByEmail(store.db, row.email);
    return isTaken ? alreadyRegisteredLetter(name) : registrationLetter(name, digits);
  }

  async function send(row: CodeRow): Promise<boolean> {
    try {
      await mailer.send({ ...(await letterFor(row)), to: row.email });
      return true;
    } catch (error) {
      // The mail server's own message can quote the address.
      const { code, responseCode, command } = error as Record<string, unknown>;
      app.log.warn({ code, responseCode }, "a code could not be mailed");
      return command === "RCPT TO" && Number(responseCode) >= 500;
    }
  }

  async function deliver(id: string): Promise<void> {
    const row = await store.write((tx) =>
      tx
        .updateTable("codes")
        .set({ mailAt: Date.now() + CLAIM })
        .where("id", "=", id)
        .where("mailAt", "<=", Date.now())
        .returningAll()
        .executeTakeFirst(),
    );
    if (!row) return;
    const isFinished = await send(row);
    await store.write((tx) =>
      tx
        .updateTable("codes")
        .set({ mailAt: isFinished ? null : Date.now() + RETRY_AFTER })
        .where("id", "=", id)
        .where("seed", "=", row.seed)
        .execute(),
    );
  }

  function dispatch(id: string): Promise<void> {
    const delivery: Promise<void> = deliver(id)
      .catch((error: Error) => app.log.error(forLog(error), "a code could not be mailed"))
      .finally(() => underWay.delete(delivery));
    underWay.add(delivery);
    return delivery;
  }

  app.jobs.every(5 * SECOND, "mail waiting codes", async () => {
    const due = await store.db
      .selectFrom("codes")
      .select("id")
      .where("mailAt", "<=", Date.now())
      .where("issuedAt", ">", Date.now() - CODE_LIFETIME)
      .orderBy("mailAt")
      .limit(50)
      .execute();
    await Promise.all(due.map(({ id }) => dispatch(id)));
  });

  app.addHook("onClose", async () => {
    mailer.close();
    await Promise.race([Promise.all(underWay), pause(LONGEST_WAIT, null, { ref: false })]);
  });

  return {
    async mail(codeId) {
      await Promise.race([dispatch(codeId), pause(LONGEST_WAIT, null, { ref: false })]);
    },
    async mailDiscreetly(issue) {
      const steady = pause(STEADY_REPLY);
      const codeId = await issue();
      if (codeId) void dispatch(codeId);
      await steady;
    },
  };
}

export async function isMailDelayed(db: Db): Promise<boolean> {
  const waiting = await db
    .selectFrom("codes")
    .select("id")
    .where("mailAt", ">", Date.now() - CODE_LIFETIME)
    .where("issuedAt", "<=", Date.now() - MINUTE)
    .limit(1)
    .executeTakeFirst();
  return waiting !== undefined;
}
