import { HEARTBEAT_INTERVAL, type LiveEvent, MINUTE, SECOND } from "@tribal-news/contract";
import { EventSource } from "eventsource";
import { streamingFetch } from "../device/eventStream";
import { serverAddress } from "../device/serverAddress";
import { CallFailure } from "./failure";
import { asReader, type AuthHeaders } from "./tokens";

const LONGEST_SILENCE = 2.5 * HEARTBEAT_INTERVAL;
const FIRST_RETRY = 4 * SECOND;
const SLOWEST_RETRY = MINUTE;

type Listener = (event: LiveEvent) => void;

/** One connection. It resolves when that ends, falls silent or is aborted, and rejects on a 401. */
function listen(auth: AuthHeaders, signal: AbortSignal, onEvent: Listener): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  const source = new EventSource(`${serverAddress()}/live`, {
    fetch: (url, init) =>
      streamingFetch(String(url), { signal: init.signal, headers: { ...init.headers, ...auth } }),
  });
  let watchdog: ReturnType<typeof setTimeout>;
  let end: () => void;
  return new Promise<void>((resolve, reject) => {
    end = () => resolve();
    signal.addEventListener("abort", end);
    watchdog = setTimeout(end, LONGEST_SILENCE);
    source.onmessage = ({ data }) => {
      clearTimeout(watchdog);
      watchdog = setTimeout(end, LONGEST_SILENCE);
      if (!signal.aborted) onEvent(JSON.parse(data as string) as LiveEvent);
    };
    source.onerror = ({ code, message = "" }) =>
      code === 401 ? reject(new CallFailure(code, { code: "not_signed_in", message })) : end();
  }).finally(() => {
    clearTimeout(watchdog);
    signal.removeEventListener("abort", end);
    source.close();
  });
}

export interface LiveStream {
  /** True from a connection's first event until that connection ends. */
  isFlowing(): boolean;
  close(): void;
}

/** Keeps `GET /live` open as the present reader. Each connection starts with a `resync` event. */
export function openLiveStream(onEvent: Listener): LiveStream {
  const closing = new AbortController();
  let isFlowing = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function hear(event: LiveEvent): void {
    isFlowing = true;
    // Only a connection that lasts counts as mended.
    if (event.type === "heartbeat") failures = 0;
    onEvent(event);
  }

  async function connect(): Promise<void> {
    await asReader((auth) => listen(auth, closing.signal, hear)).catch(() => {});
    isFlowing = false;
    if (closing.signal.aborted) return;
    // At random, so that a restarted server is not met by every phone at once.
    const longest = Math.min(FIRST_RETRY * 2 ** failures++, SLOWEST_RETRY);
    retry = setTimeout(connect, longest * (0.25 + 0.75 * Math.random()));
  }

  void connect();
  return {
    isFlowing: () => isFlowing,
    close() {
      closing.abort();
      clearTimeout(retry);
    },
  };
}
