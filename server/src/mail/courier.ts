import { createHash } from "node:crypto";
import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";
import { alertAsText, alertHeadline, type Community, SECOND } from "@tribal-news/contract";
import type { FastifyInstance } from "fastify";
import { loadCommunity } from "../community/queries";
import type { LetterState } from "../db/tables/notifications";
import { forLog } from "../logging";
import { addressBatch, nextMailingToAddress } from "./addressing";
import { dueLetters, type HeldLetter, holdLetters, releaseLetter } from "./letters";
import { type Letter, MAIL_CONNECTIONS, type Mailer } from "./mailer";

/** Between steps, while readers wait. Mail then keeps going, on a small share of the server. */
const REST_IN_A_CROWD = 0.05 * SECOND;
const REST_AFTER_FAULT = 5 * SECOND;

interface MailError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** A refusal of this sender, such as a missing sign-in, which the band office can put right. */
const POLICY_REFUSAL = /^(530|\d+[ -]5\.7\.)/;

function compose({ email, post, round, queuedAt }: HeldLetter, community: Community): Letter {
  const isPublic = post.audienceGroupIds.length === 0;
  const signIn = `\nLatest, after signing in: ${community.publicUrl}/app/posts/${post.id}`;
  return {
    // With the time, since a store that was restored from a backup counts its rounds over again.
    id: createHash("sha1").update([post.id, round, queuedAt, email].join()).digest("hex"),
    to: email,
    subject: alertHeadline(post),
    text: alertAsText(post, community) + (isPublic ? "" : signIn),
  };
}

/**
 * Carries alert mail from the queue to the mail server, in steps. A step is one write, which records
 * the letters that have been tried and takes more in their place, so a slow address holds up only
 * its own connection. Several couriers may work on one queue at once.
 */
export class Courier {
  #sending = new Set<Promise<void>>();
  #tried: { letter: HeldLetter; state: LetterState }[] = [];
  /** Each rests one connection, until a letter gets through or the courier is started again. */
  #serverFaults = 0;
  #restart?: NodeJS.Timeout;
  #isStepDue = false;
  #stepping?: Promise<void>;

  constructor(
    private readonly app: FastifyInstance,
    private readonly mailer: Mailer,
  ) {}

  start(): void {
    if (this.app.jobs.isStopping) return;
    this.#serverFaults = 0;
    this.#askForStep();
  }

  /** Sends all that is due. It looks before it writes, since almost always nothing is. */
  async deliver(): Promise<void> {
    const { db } = this.app.store;
    await this.idle();
    const work = this.#tried[0] ?? (await nextMailingToAddress(db)) ?? (await dueLetters(db, 1))[0];
    if (work) this.start();
    await this.idle();
  }

  async idle(): Promise<void> {
    while (this.#stepping || this.#sending.size > 0) {
      await Promise.all([this.#stepping, ...this.#sending]);
    }
  }

  #askForStep(): void {
    this.#isStepDue = true;
    this.#stepping ??= this.#stepWhileDue();
  }

  async #stepWhileDue(): Promise<void> {
    while (this.#isStepDue) {
      // SQLite's queries never leave the event loop, and requests must get their turn.
      await (this.app.isCrowded() ? pause(REST_IN_A_CROWD) : nextTurn());
      this.#isStepDue = false;
      await this.#step().catch((error: Error) =>
        this.app.log.error(forLog(error), "alert mail failed"),
      );
    }
    this.#stepping = undefined;
  }

  async #step(): Promise<void> {
    const { store, jobs } = this.app;
    let recorded = 0;
    const taken = await store.write(async (tx) => {
      const tried = [...this.#tried];
      const room = MAIL_CONNECTIONS - this.#sending.size - this.#serverFaults;
      for (const { letter, state } of tried) await releaseLetter(tx, letter, state);
      recorded = tried.length;
      if (jobs.isStopping) return [];
      if (await addressBatch(tx)) this.#isStepDue = true;
      const community = { ...(await loadCommunity(tx)), publicUrl: this.app.publicUrl() };
      return (await holdLetters(tx, room)).map((held) => [held, compose(held, community)] as const);
    });
    // Only now, so that a write which fails does not forget what was sent.
    this.#tried.splice(0, recorded);

    for (const [letter, message] of taken) {
      const sending = this.#send(message).then((state) => {
        this.#sending.delete(sending);
        this.#tried.push({ letter, state });
        this.#askForStep();
      });
      this.#sending.add(sending);
    }
  }

  #restConnection(): void {
    this.#serverFaults++;
    // The regular check cannot end the rest, since it waits for any connection that is stuck.
    clearTimeout(this.#restart);
    this.#restart = setTimeout(() => this.start(), REST_AFTER_FAULT).unref();
  }

  async #send(letter: Letter): Promise<LetterState> {
    try {
      await this.mailer.send(letter);
      this.#serverFaults = 0;
      return this.mailer.delivers ? "mailed" : "filed";
    } catch (error) {
      const { code, command, response = "", responseCode = 500 } = error as MailError;
      // Not the message: a mail server's reply repeats the address.
      this.app.log.warn({ code, command, responseCode }, "an alert e-mail was not accepted");
      const isAddress = code === "EENVELOPE" && (command === "RCPT TO" || command === "API");
      if (!isAddress && code !== "EMESSAGE") this.#restConnection();
      return isAddress && responseCode >= 500 && !POLICY_REFUSAL.test(response)
        ? "failed"
        : "waiting";
    }
  }
}
