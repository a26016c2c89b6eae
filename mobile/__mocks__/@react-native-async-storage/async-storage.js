const { Buffer } = require("node:buffer");

// Android's limits, which the package's own mock leaves out.
const TOTAL_BYTES = 6 * 1024 * 1024;
const READABLE_BYTES = 2 * 1024 * 1024;

const items = new Map();
const bytesUsed = () =>
  [...items].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);

async function getItem(key) {
  const value = items.get(key) ?? null;
  if (value && Buffer.byteLength(value) > READABLE_BYTES)
    throw new Error("Row too big to fit into CursorWindow");
  return value;
}

module.exports = {
  getItem,
  async setItem(key, value) {
    const growth = Buffer.byteLength(value) - Buffer.byteLength(items.get(key) ?? "");
    if (bytesUsed() + growth > TOTAL_BYTES) throw new Error("database or disk is full");
    items.set(key, value);
  },
  removeItem: async (key) => void items.delete(key),
  /** All or nothing, as on Android. */
  async multiSet(pairs) {
    const before = new Map(items);
    for (const [key, value] of pairs) items.set(key, value);
    if (bytesUsed() <= TOTAL_BYTES) return;
    items.clear();
    for (const [key, value] of before) items.set(key, value);
    throw new Error("database or disk is full");
  },
  multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  getAllKeys: async () => [...items.keys()],
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  clear: async () => items.clear(),
  bytesUsed,
  /** All that is stored, as one string to search. */
  dump: () => JSON.stringify([...items]),
};
