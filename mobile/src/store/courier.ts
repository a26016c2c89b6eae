import { SECOND } from "@tribal-news/contract";
import { CallFailure, hasStatus, messageOf } from "../api/failure";
import { deliverLike, favouritesQuery, likedIdsQuery } from "../api/likes";
import { refreshQueries } from "../api/serverCache";
import { deliverTicketMessage, refreshTickets } from "../api/tickets";
import { RECONNECT_INTERVAL } from "../constants/limits";
import { alone } from "../device/otherTabs";
import { strings } from "../i18n/en";
import { stopAll } from "../utils/stopAll";
import { showToast } from "../utils/toast";
import { isOfflineNow, onReconnect } from "./connection";
import {
  keepErrand,
  loadOutbox,
  OUTBOX,
  type QueuedErrand,
  removeErrand,
  useOutbox,
} from "./outbox";
import { watchShelf } from "./savedWork";
import { currentOwner } from "./session";

/** These say nothing against the errand: the sign-in, the link or the whole server is at fault. */
const TRY_AGAIN_LATER = [0, 401, 408, 429, 503, 507];
/** After this many breakdowns an errand lets those about other things go first. */
const FAILURES_IN_LINE = 2;
/** With waits that double from a second, the last try comes after about eight minutes. */
const MOST_FAILURES = 10;

const deliver = (errand: QueuedErrand): Promise<void> =>
  errand.kind === "like" ? deliverLike(errand) : deliverTicketMessage(errand);

const subjectOf = (errand: QueuedErrand): string =>
  errand.kind === "like" ? errand.postId : errand.ticketId;

/** The oldest errand that is not resting and has nothing before it that it must follow. */
function nextErrand(resting: Map<string, unknown>): QueuedErrand | undefined {
  const { owner, errands } = useOutbox.getState();
  if (owner !== currentOwner() || isOfflineNow()) return undefined;
  const heldUp = new Set<string>();
  for (const errand of errands.filter(({ refusal }) => !refusal)) {
    if (heldUp.has(subjectOf(errand))) continue;
    if (!resting.has(errand.id)) return errand;
    if ((errand.failures ?? 0) < FAILURES_IN_LINE) return undefined;
    heldUp.add(subjectOf(errand));
  }
  return undefined;
}

async function setAside(errand: QueuedErrand, refusal: string): Promise<void> {
  showToast(strings.common.notSent[errand.kind](refusal), { tone: "problem" });
  // Typed words stay until their writer has seen why they were not sent.
  await (errand.kind === "like" ? removeErrand(errand.id) : keepErrand({ ...errand, refusal }));
}

/** Records a failed try. Resolves to how long the errand should rest. */
async function handleFailure(errand: QueuedErrand, error: unknown): Promise<number> {
  if (!(error instanceof CallFailure) || hasStatus(error, ...TRY_AGAIN_LATER))
    return RECONNECT_INTERVAL;
  const failures = (errand.failures ?? 0) + 1;
  const isFinal = error.status < 500 || failures >= MOST_FAILURES;
  await (isFinal ? setAside(errand, messageOf(error)) : keepErrand({ ...errand, failures }));
  return isFinal ? 0 : SECOND * 2 ** (failures - 1);
}

async function followOtherTab(): Promise<void> {
  const before = useOutbox.getState().errands.length;
  await loadOutbox(currentOwner());
  if (useOutbox.getState().errands.length >= before) return;
  await Promise.all([
    refreshQueries(likedIdsQuery.queryKey, favouritesQuery.queryKey),
    refreshTickets(),
  ]);
}

/** Sends the outbox in order, one at a time, whenever the server can be reached. Returns how to stop. */
export function startCourier(): () => void {
  const resting = new Map<string, ReturnType<typeof setTimeout>>();
  let isBusy = false;
  let isStopped = false;

  function rest({ id }: QueuedErrand, millis: number): void {
    const wake = (): void => void (resting.delete(id) && run());
    if (millis > 0 && !isStopped) resting.set(id, setTimeout(wake, millis));
  }

  function wakeAll(): void {
    resting.forEach((timer) => clearTimeout(timer));
    resting.clear();
    void run();
  }

  async function sendNext(): Promise<void> {
    const owner = currentOwner();
    // Another tab may have sent some while this one waited for its turn.
    await loadOutbox(owner);
    const errand = nextErrand(resting);
    if (!errand || isStopped) return;
    const isStillOurs = (): boolean => !isStopped && owner === currentOwner();
    try {
      await deliver(errand);
      if (isStillOurs()) await removeErrand(errand.id);
    } catch (error) {
      if (isStillOurs()) rest(errand, await handleFailure(errand, error));
    }
  }

  async function run(): Promise<void> {
    const errand = nextErrand(resting);
    if (!errand || isBusy || isStopped) return;
    isBusy = true;
    // Only the phone's own store can fail here.
    await alone(OUTBOX, sendNext).catch(() => rest(errand, RECONNECT_INTERVAL));
    isBusy = false;
    void run();
  }

  const stops = [
    useOutbox.subscribe(run),
    onReconnect(wakeAll),
    watchShelf(OUTBOX, () => void followOtherTab().catch(() => {})),
  ];
  void run();
  return () => {
    isStopped = true;
    wakeAll();
    stopAll(stops);
  };
}
