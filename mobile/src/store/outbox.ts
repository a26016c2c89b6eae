import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { type Shelf, shelf } from "./savedWork";
import { currentOwner } from "./session";

export type Errand =
  | { kind: "like"; postId: string; liked: boolean }
  | { kind: "ticketMessage"; ticketId: string; text: string };

export type QueuedErrand = Errand & {
  /** Also its idempotency key. */
  id: string;
  /** When it was queued, made strictly rising so that it gives the order too. */
  queuedAt: number;
  /** How many times the server has broken down over it. */
  failures?: number;
  /** The server's reason, once it has refused this for good. */
  refusal?: string;
};

export const OUTBOX = "outbox";

/** An account's writes that the server has not confirmed, oldest first. */
export const useOutbox = create<{ owner: string; errands: QueuedErrand[] }>(() => ({
  owner: "",
  errands: [],
}));

/** Errands whose latest state is not on the phone, yet or for lack of room. */
const unstored = new Set<QueuedErrand>();

const stored = (): Shelf<QueuedErrand> => shelf(useOutbox.getState().owner, OUTBOX);
const inOrder = (errands: QueuedErrand[]): QueuedErrand[] =>
  errands.sort((a, b) => a.queuedAt - b.queuedAt);
const allBut = (id: string): QueuedErrand[] =>
  useOutbox.getState().errands.filter((errand) => errand.id !== id);

/** Reads the outbox from the phone, where another tab may have changed it. */
export async function loadOutbox(owner: string): Promise<void> {
  if (owner !== useOutbox.getState().owner) useOutbox.setState({ owner, errands: [] });
  const before = useOutbox.getState().errands;
  const onlyHere = before.filter((errand) => unstored.has(errand));
  const onPhone = await stored().readAll();
  if (owner !== useOutbox.getState().owner) return;
  if (before !== useOutbox.getState().errands) return loadOutbox(owner);
  const errands = inOrder([
    ...onPhone.filter(({ id }) => !onlyHere.some((errand) => errand.id === id)),
    ...onlyHere,
  ]);
  if (JSON.stringify(errands) !== JSON.stringify(before)) useOutbox.setState({ errands });
}

/** Shows at once, and resolves when the errand is safe on the phone. */
export async function keepErrand(errand: QueuedErrand): Promise<void> {
  unstored.add(errand);
  // Written before it can be sent, so that its removal always follows its writing.
  const saving = stored().write(errand.id, errand);
  useOutbox.setState({ errands: inOrder([...allBut(errand.id), errand]) });
  await saving;
  unstored.delete(errand);
}

/** `courier.ts` sends it. */
export function queueErrand(errand: Errand): Promise<void> {
  const owner = currentOwner();
  if (owner !== useOutbox.getState().owner) useOutbox.setState({ owner, errands: [] });
  const last = useOutbox.getState().errands.at(-1)?.queuedAt ?? 0;
  return keepErrand({ ...errand, id: randomUUID(), queuedAt: Math.max(Date.now(), last + 1) });
}

export async function removeErrand(id: string): Promise<void> {
  await stored().remove(id);
  useOutbox.setState({ errands: allBut(id) });
}

/** Puts a refused errand back in line, under the same key. */
export async function retryErrand(id: string): Promise<void> {
  const errand = useOutbox.getState().errands.find((each) => each.id === id);
  if (errand) await keepErrand({ ...errand, failures: undefined, refusal: undefined });
}
