import AsyncStorage from "@react-native-async-storage/async-storage";
import { evictCache } from "./cacheOnPhone";

export interface Shelf<Value> {
  read(id: string): Promise<Value | null>;
  readAll(): Promise<Value[]>;
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

const rootFor = (owner: string): string => `work:${owner}:`;

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/**
 * One kind of thing that an account keeps on the phone and that cannot be fetched again. It is never
 * evicted, survives an expired sign-in, and goes at sign-out. Later releases must still read it.
 */
export function shelf<Value>(owner: string, kind: string): Shelf<Value> {
  const prefix = `${rootFor(owner)}${kind}:`;
  const read = async (key: string): Promise<Value | null> =>
    JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as Value | null;
  return {
    read: (id) => read(prefix + id),
    async readAll() {
      const values: (Value | null)[] = await Promise.all((await keysUnder(prefix)).map(read));
      return values.filter((value): value is Value => value !== null);
    },
    write(id, value) {
      const put = (): Promise<void> => AsyncStorage.setItem(prefix + id, JSON.stringify(value));
      return put().catch(() => evictCache().then(put));
    },
    remove: (id) => AsyncStorage.removeItem(prefix + id),
  };
}

export async function clearShelves(owner: string): Promise<void> {
  for (const key of await keysUnder(rootFor(owner))) await AsyncStorage.removeItem(key);
}
