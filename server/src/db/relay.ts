import { randomUUID } from "node:crypto";
import { SECOND } from "@tribal-news/contract";
import { sql } from "kysely";
import pg from "pg";
import type { Change } from "./changes";
import { connectionOptions } from "./postgres";
import type { Tx } from "./schema";

const CHANNEL = "tribal_news_changes";
const MAX_PAYLOAD_BYTES = 7999;
const RESYNC: Change = { type: "resync", id: null, audience: [] };

/** Carries changes between the servers that share one PostgreSQL database. */
export class ChangeRelay {
  readonly #sender = randomUUID();
  #client?: pg.Client;
  #timer?: NodeJS.Timeout;
  #checking?: Promise<void>;

  constructor(
    private readonly databaseUrl: string,
    private readonly hear: (change: Change) => void,
  ) {}

  async start(): Promise<void> {
    await this.#listen();
    this.#timer = setInterval(() => {
      this.#checking ??= this.#check().finally(() => (this.#checking = undefined));
    }, SECOND);
  }

  /** PostgreSQL delivers these when `tx` commits, and never if it fails. */
  async send(tx: Tx, changes: Change[]): Promise<void> {
    if (changes.length === 0) return;
    const wrap = (change: Change): string => JSON.stringify({ sender: this.#sender, change });
    const payloads = changes
      .map(wrap)
      .map((payload) => (Buffer.byteLength(payload) > MAX_PAYLOAD_BYTES ? wrap(RESYNC) : payload));
    await sql`select pg_notify(${CHANNEL}, p) from unnest(${payloads}::text[]) p`.execute(tx);
  }

  async close(): Promise<void> {
    clearInterval(this.#timer);
    await this.#checking;
    await this.#client?.end();
  }

  async #listen(): Promise<void> {
    const client = new pg.Client({
      ...connectionOptions(this.databaseUrl),
      query_timeout: 10 * SECOND,
    });
    this.#client = client;
    client.on("error", () => {});
    client.on("notification", ({ payload = "{}" }) => {
      const { sender, change } = JSON.parse(payload) as { sender: string; change?: Change };
      if (change && sender !== this.#sender) this.hear(change);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  // A connection that only listens never learns that its peer is gone, so it is asked.
  async #check(): Promise<void> {
    try {
      await this.#client?.query(`listen ${CHANNEL}`);
    } catch {
      void this.#client?.end();
      await this.#listen().then(
        () => this.hear(RESYNC),
        () => void this.#client?.end(),
      );
    }
  }
}
