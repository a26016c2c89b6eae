const { isAndroid, nativeModule } = require("./module");

const channels = new Map();
let lastResponse = null;

/** The phone's side: `raised` is everything ever shown, and `tray` what is showing, by identifier. */
const phone = {
  raised: [],
  tray: new Map(),
  channels,
  isAllowed: true,
  /** Android 13 and later: the permission is held, but notifications are off for the whole app. */
  isSwitchedOff: false,
  tap({ identifier, content: { data, ...words } }) {
    phone.tray.delete(identifier);
    const content = { ...words, ...(isAndroid ? { dataString: JSON.stringify(data) } : { data }) };
    lastResponse = { notification: { request: { identifier, content } } };
    native.emit("onDidReceiveNotificationResponse", lastResponse);
  },
  reset() {
    Object.assign(phone, { raised: [], tray: new Map(), isAllowed: true, isSwitchedOff: false });
    channels.clear();
    lastResponse = null;
  },
};

const isShowing = () => phone.isAllowed && !phone.isSwitchedOff;
const permissions = async () => ({
  granted: isAndroid ? phone.isAllowed : isShowing(),
  status: isShowing() ? "granted" : "denied",
  canAskAgain: false,
});

const native = nativeModule({
  getPermissionsAsync: permissions,
  requestPermissionsAsync: permissions,
  async setNotificationChannelAsync(id, channel) {
    // Once a channel exists, its importance is the person's to change.
    channels.set(id, { ...channel, ...channels.get(id) });
  },
  getNotificationChannelAsync: async (id) => channels.get(id) ?? null,
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (!isShowing() && isAndroid) return;
    if (!isShowing()) throw new Error("Notifications are not allowed for this application");
    const request = { identifier, content, trigger: trigger && { channelId: trigger.channelId } };
    phone.raised.push(request);
    phone.tray.set(identifier, request);
  },
  dismissNotificationAsync: async (id) => void phone.tray.delete(id),
  dismissAllNotificationsAsync: async () => phone.tray.clear(),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});

module.exports = { __esModule: true, default: native, phone };
