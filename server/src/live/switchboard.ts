import type { ServerResponse } from "node:http";
import type { LiveEvent } from "@tribal-news/contract";
import type { Reader } from "../audience";
import type { Change } from "../db/changes";
import { type Broadcast, type FindReader, LiveStream, toBroadcast } from "./stream";

/** For one server. None is by address, since a whole community may share one. */
export const STREAM_LIMITS = { inAll: 20_000, forGuests: 15_000, forOneAccount: 20 };

/** From this many streams on, apps are asked to spread their fetches, so that alerts get through. */
export const CROWD = 1000;
const SPREAD_A_STREAM = 3;

const RESYNC = toBroadcast({ type: "resync", id: null });

/** The open streams of one server. */
export class Switchboard {
  #streams = new Set<LiveStream>();
  /** Oldest first. Guests are all under null. */
  #byAccount = new Map<string | null, Set<LiveStream>>();
  #unsent: Broadcast[] = [];
  #isClosed = false;

  constructor(
    private readonly findReader: FindReader,
    private readonly limits: typeof STREAM_LIMITS = STREAM_LIMITS,
  ) {}

  hasRoomFor(reader: Reader): boolean {
    if (this.#isClosed || this.#streams.size >= this.limits.inAll) return false;
    return reader !== null || (this.#byAccount.get(null)?.size ?? 0) < this.limits.forGuests;
  }

  connect(response: ServerResponse, reader: Reader): void {
    const accountId = reader?.id ?? null;
    const own = this.#byAccount.get(accountId) ?? new Set();
    const [oldest] = own;
    const stream = new LiveStream(response, reader, this.findReader);
    this.#byAccount.set(accountId, own.add(stream));
    this.#streams.add(stream);
    response.on("close", () => this.#forget(stream));
    // The oldest is most likely one that a phone lost without a word, so it gives way to the new.
    if (reader && oldest && own.size > this.limits.forOneAccount) {
      oldest.close();
      this.#forget(oldest);
    }
    // This reads the account again, which covers a change between the sign-in check and now.
    stream.offer([RESYNC]);
  }

  /** Changes that come together go out in one write to each stream, after the writer has its reply. */
  broadcast(event: LiveEvent | Change): void {
    const { size } = this.#streams;
    const spread = size >= CROWD ? size * SPREAD_A_STREAM : undefined;
    if (this.#unsent.push(toBroadcast({ ...event, spread })) > 1) return;
    setImmediate(() => {
      const broadcasts = this.#unsent.splice(0);
      for (const stream of this.#streams) stream.offer(broadcasts);
    });
  }

  close(): void {
    this.#isClosed = true;
    for (const stream of this.#streams) stream.close();
  }

  #forget(stream: LiveStream): void {
    if (!this.#streams.delete(stream)) return;
    const accountId = stream.reader?.id ?? null;
    const own = this.#byAccount.get(accountId);
    own?.delete(stream);
    if (own?.size === 0) this.#byAccount.delete(accountId);
  }
}
