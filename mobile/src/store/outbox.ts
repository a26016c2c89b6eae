import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { type Shelf, shelf } from "./savedWork";
import { currentOwner } from "./session";

export type Errand =
  | { kind: "like"; postId: string; liked: boolean }
  | { kind: "ticketMessage"; ticketId: string; text: string; attachmentKey?: string };

export type QueuedErrand = Errand & {
  /** Also its idempotency key. */
  id: string;
  /** When it was queued, made strictly rising so that it gives the order too. */
  queuedAt: number;
  /** The server's reason, once it has refused this for good. */
  refusal?: string;
};

/** The present account's writes that the server has not confirmed, oldest first. */
export const useOutbox = create<{ errands: QueuedErrand[] }>(() => ({ errands: [] }));

const stored = (owner: string = currentOwner()): Shelf<QueuedErrand> => shelf(owner, "outbox");

function update(change: (errands: QueuedErrand[]) => QueuedErrand[]): void {
  useOutbox.setState(({ errands }) => ({ errands: change(errands) }));
}

export async function loadOutbox(owner: string): Promise<void> {
  update(() => []);
  const errands = await stored(owner).readAll();
  if (owner === currentOwner()) update(() => errands.sort((a, b) => a.queuedAt - b.queuedAt));
}

/** Shows at once, and resolves when the errand is safe on the phone. `courier.ts` sends it. */
export async function queueErrand(errand: Errand): Promise<void> {
  const last = useOutbox.getState().errands.at(-1)?.queuedAt ?? 0;
  const queued = { ...errand, id: randomUUID(), queuedAt: Math.max(Date.now(), last + 1) };
  // Written before it can be sent, so that its removal always follows its writing.
  const saving = stored().write(queued.id, queued);
  update((errands) => [...errands, queued]);
  await saving;
}

export async function removeErrand(id: string): Promise<void> {
  const owner = currentOwner();
  await stored(owner).remove(id);
  update((errands) => errands.filter((errand) => errand.id !== id));
}

export async function markRefused(errand: QueuedErrand, refusal: string): Promise<void> {
  update((errands) =>
    errands.map((other) => (other.id === errand.id ? { ...errand, refusal } : other)),
  );
  await stored().write(errand.id, { ...errand, refusal });
}
