import { setImmediate as nextTurn } from "node:timers/promises";
import { alertAsText, alertHeadline, type Community } from "@tribal-news/contract";
import type { FastifyInstance } from "fastify";
import { forLog } from "../logging";
import { loadCommunity } from "../community/queries";
import type { LetterState } from "../db/tables/notifications";
import { addressBatch, nextMailingToAddress } from "./addressing";
import { type HeldLetter, holdNextLetter, nextDueLetter, releaseLetter } from "./letters";
import { type Letter, MAIL_CONNECTIONS, type Mailer } from "./mailer";

interface MailError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
}

function compose({ email, post }: HeldLetter, community: Community): Letter {
  const isPublic = post.audienceGroupIds.length === 0;
  const signIn = `\nLatest, after signing in: ${community.publicUrl}/app/posts/${post.id}`;
  return {
    to: email,
    subject: alertHeadline(post),
    text: alertAsText(post, community) + (isPublic ? "" : signIn),
  };
}

/** Carries alert mail from the queue to the mail server. Several may work on one queue at once. */
export class Courier {
  #lanes = new Set<Promise<void>>();

  constructor(
    private readonly app: FastifyInstance,
    private readonly mailer: Mailer,
  ) {}

  /** Starts on whatever is due, in every idle lane. A slow address holds up only its own lane. */
  start(): void {
    while (this.#lanes.size < MAIL_CONNECTIONS && !this.app.jobs.isStopping) {
      const lane = this.#runLane()
        .catch((error: Error) => this.app.log.error(forLog(error), "alert mail failed"))
        .finally(() => this.#lanes.delete(lane));
      this.#lanes.add(lane);
    }
  }

  /** Sends all that is due. It looks before it writes, since almost always nothing is. */
  async deliver(): Promise<void> {
    const { db } = this.app.store;
    await this.idle();
    if ((await nextMailingToAddress(db)) ?? (await nextDueLetter(db))) this.start();
    await this.idle();
  }

  async idle(): Promise<void> {
    while (this.#lanes.size > 0) await Promise.all(this.#lanes);
  }

  async #runLane(): Promise<void> {
    const { store, jobs } = this.app;
    // A server that is closing no longer knows its port.
    const publicUrl = this.app.publicUrl();
    const community = { ...(await loadCommunity(store.db)), publicUrl };
    let tried: { letter: HeldLetter; state: LetterState; isServerDown: boolean } | undefined;

    for (;;) {
      // SQLite's queries never leave the event loop, and requests must get their turn.
      await nextTurn();
      const letter = await store.write(async (tx) => {
        if (tried) await releaseLetter(tx, tried.letter, tried.state);
        if (jobs.isStopping || tried?.isServerDown) return null;
        await addressBatch(tx);
        return holdNextLetter(tx);
      });
      if (!letter) return;
      tried = { letter, ...(await this.#send(compose(letter, community))) };
    }
  }

  async #send(letter: Letter): Promise<{ state: LetterState; isServerDown: boolean }> {
    try {
      await this.mailer.send(letter);
      return { state: this.mailer.delivers ? "mailed" : "filed", isServerDown: false };
    } catch (error) {
      const { code, command, responseCode = 500 } = error as MailError;
      // Not the message: a mail server's reply repeats the address.
      this.app.log.warn({ code, command, responseCode }, "an alert e-mail was not accepted");
      const isAddress = code === "EENVELOPE" && (command === "RCPT TO" || command === "API");
      return {
        state: isAddress && responseCode >= 500 ? "failed" : "waiting",
        isServerDown: !isAddress && code !== "EMESSAGE",
      };
    }
  }
}
