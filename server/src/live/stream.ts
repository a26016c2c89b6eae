import type { ServerResponse } from "node:http";
import type { LiveEvent } from "@tribal-news/contract";
import { type Reader, readerKeys } from "../audience";
import type { Change } from "../db/changes";

const MAX_UNSENT_BYTES = 64 * 1024;

export type FindReader = (sessionId: string) => Promise<Reader>;

/** A change made ready once, to be offered to every stream. */
export interface Broadcast {
  frame: string;
  /** Null reaches everyone. */
  audience: Set<string> | null;
  /** Whoever it reaches may have new groups, or no session. */
  unsettles: boolean;
}

export function toBroadcast({
  type,
  id,
  spread,
  audience,
}: LiveEvent & Partial<Change>): Broadcast {
  return {
    frame: `data: ${JSON.stringify({ type, id, spread })}\n\n`,
    audience: audience && type !== "resync" ? new Set(audience) : null,
    unsettles: type === "account" || type === "resync",
  };
}

/** One open `GET /live`. */
export class LiveStream {
  #keys: string[];
  /** Set while the reader is being read again. Later broadcasts wait behind it, on this stream alone. */
  #settling?: Promise<void>;

  constructor(
    private readonly response: ServerResponse,
    readonly reader: Reader,
    private readonly findReader: FindReader,
  ) {
    this.#keys = readerKeys(reader);
  }

  offer(broadcasts: Broadcast[]): void {
    const sessionId = this.reader?.sessionId;
    const isUnsettled = broadcasts.some((each) => each.unsettles && this.#mayHear(each));
    if (!sessionId || !(isUnsettled || this.#settling)) return this.#send(broadcasts);

    const settling = Promise.resolve(this.#settling).then(async () => {
      if (isUnsettled) await this.#readAgain(sessionId);
      this.#send(broadcasts);
      if (this.#settling === settling) this.#settling = undefined;
    });
    this.#settling = settling;
  }

  close(): void {
    this.response.end();
  }

  async #readAgain(sessionId: string): Promise<void> {
    // Without knowing the present groups nothing more may be sent, so a failed read closes it too.
    const reader = await this.findReader(sessionId).catch(() => null);
    if (reader) this.#keys = readerKeys(reader);
    else this.close();
  }

  #mayHear({ audience }: Broadcast): boolean {
    return audience === null || this.#keys.some((key) => audience.has(key));
  }

  #send(broadcasts: Broadcast[]): void {
    if (this.response.writableEnded) return;
    let frames = "";
    for (const broadcast of broadcasts) if (this.#mayHear(broadcast)) frames += broadcast.frame;
    if (frames === "") return;
    if (this.response.writableLength > MAX_UNSENT_BYTES) this.response.destroy();
    else this.response.write(frames);
  }
}
