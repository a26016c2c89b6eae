const { isAndroid } = require("./native/module");

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const items = new Map();
const phone = { isLocked: false };

jest.doMock("expo-secure-store/build/ExpoSecureStore", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getValueWithKeyAsync(key) {
    const item = items.get(key);
    const isSealed = item && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (phone.isLocked && isSealed && !isAndroid)
      throw new Error("User interaction is not allowed");
    return item?.value ?? null;
  },
  // The keychain keeps the accessibility of an item's first write.
  setValueWithKeyAsync: async (value, key, options) =>
    void items.set(key, { ...(items.get(key) ?? options), value }),
  deleteValueWithKeyAsync: async (key) => void items.delete(key),
}));

module.exports = {
  ...jest.requireActual("expo-secure-store"),
  phone,
  clear() {
    items.clear();
    phone.isLocked = false;
  },
};
