import AsyncStorage from "@react-native-async-storage/async-storage";
import { takingTurns } from "@tribal-news/contract";
import { onStoredElsewhere } from "../device/otherTabs";
import { evictCache } from "./cacheOnPhone";
import { currentOwner } from "./session";
import { keysUnder } from "./storageKeys";

export interface Shelf<Value> {
  read(id: string): Promise<Value | null>;
  readAll(): Promise<Value[]>;
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

const rootFor = (owner: string): string => `work:${owner}:`;
const prefixFor = (owner: string, kind: string): string => `${rootFor(owner)}${kind}:`;

/** One at a time, or a write that waited for room could land on top of a later one. */
const inTurn = takingTurns();

function put(key: string, text: string): Promise<void> {
  return AsyncStorage.setItem(key, text).catch(async (error: unknown) => {
    if (!(await evictCache())) throw error;
    return put(key, text);
  });
}

/**
 * One kind of thing that an account keeps on the phone and that cannot be fetched again. It is never
 * evicted, survives an expired sign-in, and goes at sign-out. Later releases must still read it.
 */
export function shelf<Value>(owner: string, kind: string): Shelf<Value> {
  const prefix = prefixFor(owner, kind);
  const read = async (key: string): Promise<Value | null> =>
    JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as Value | null;
  return {
    read: (id) => inTurn(() => read(prefix + id)),
    readAll: () =>
      inTurn(async () => {
        const values: (Value | null)[] = await Promise.all((await keysUnder(prefix)).map(read));
        return values.filter((value): value is Value => value !== null);
      }),
    write(id, value) {
      const text = JSON.stringify(value);
      return inTurn(() => put(prefix + id, text));
    },
    remove: (id) => inTurn(() => AsyncStorage.removeItem(prefix + id)),
  };
}

/** Calls `listener` when another tab changes the present account's shelf. Returns how to stop. */
export function watchShelf(kind: string, listener: () => void): () => void {
  return onStoredElsewhere((key) => key.startsWith(prefixFor(currentOwner(), kind)) && listener());
}

export function clearShelves(owner: string): Promise<void> {
  return inTurn(async () => {
    for (const key of await keysUnder(rootFor(owner))) await AsyncStorage.removeItem(key);
  });
}
