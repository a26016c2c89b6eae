import { CallFailure, hasStatus, messageOf } from "../api/failure";
import { deliverLike } from "../api/likes";
import { deliverTicketMessage } from "../api/tickets";
import { RECONNECT_INTERVAL } from "../constants/limits";
import { showToast } from "../utils/toast";
import { onReconnect, useConnection } from "./connection";
import { markRefused, type QueuedErrand, removeErrand, useOutbox } from "./outbox";

const TRY_AGAIN_LATER = [401, 408, 429];

const deliver = (errand: QueuedErrand): Promise<void> =>
  errand.kind === "like" ? deliverLike(errand) : deliverTicketMessage(errand);

const isRefusedForGood = (error: unknown): boolean =>
  error instanceof CallFailure &&
  error.status >= 400 &&
  error.status < 500 &&
  !hasStatus(error, ...TRY_AGAIN_LATER);

const nextErrand = (): QueuedErrand | undefined =>
  useOutbox.getState().errands.find((errand) => !errand.refusal);

async function setAside(errand: QueuedErrand, reason: string): Promise<void> {
  showToast(reason, { tone: "problem" });
  // Typed words stay until their writer has seen why they were not sent.
  await (errand.kind === "like" ? removeErrand(errand.id) : markRefused(errand, reason));
}

/** Sends the outbox in order, one at a time, whenever the server can be reached. Returns how to stop. */
export function startCourier(): () => void {
  let isBusy = false;
  let isStopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    const errand = nextErrand();
    if (!errand || isBusy || isStopped || useConnection.getState().isOffline) return;
    isBusy = true;
    clearTimeout(retry);
    const isSettled = await deliver(errand)
      .then(
        () => (isStopped ? undefined : removeErrand(errand.id)),
        (error: unknown) => {
          if (!isRefusedForGood(error)) throw error;
          return nextErrand() === errand ? setAside(errand, messageOf(error)) : undefined;
        },
      )
      .then(
        () => true,
        () => false,
      );
    isBusy = false;
    if (isSettled) void run();
    else if (!isStopped) retry = setTimeout(run, RECONNECT_INTERVAL);
  }

  const stops = [useOutbox.subscribe(run), onReconnect(run)];
  void run();
  return () => {
    isStopped = true;
    clearTimeout(retry);
    stops.forEach((stop) => stop());
  };
}
