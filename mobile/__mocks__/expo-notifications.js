const listeners = new Set();
const channels = new Map();
let lastResponse = null;

/** The phone's side: `raised` is everything ever shown, and `tray` what is showing, by identifier. */
const phone = {
  raised: [],
  tray: new Map(),
  isAllowed: true,
  tap(request) {
    phone.tray.delete(request.identifier);
    lastResponse = { notification: { request } };
    listeners.forEach((listener) => listener(lastResponse));
  },
  reset() {
    Object.assign(phone, { raised: [], tray: new Map(), isAllowed: true });
    channels.clear();
    lastResponse = null;
  },
};

const permissions = async () => ({ granted: phone.isAllowed, canAskAgain: false });

module.exports = {
  phone,
  AndroidImportance: { NONE: 2, DEFAULT: 5, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  setNotificationHandler() {},
  getPermissionsAsync: permissions,
  requestPermissionsAsync: permissions,
  setNotificationChannelAsync: async (id, channel) => void channels.set(id, channel),
  getNotificationChannelAsync: async (id) => channels.get(id) ?? null,
  async scheduleNotificationAsync(request) {
    phone.raised.push(request);
    phone.tray.set(request.identifier, request);
  },
  dismissNotificationAsync: async (id) => void phone.tray.delete(id),
  dismissAllNotificationsAsync: async () => phone.tray.clear(),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
