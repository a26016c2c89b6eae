const NATIVE_HALVES = [
  "NotificationChannelGroupManager",
  "NotificationChannelManager",
  "TopicSubscriptionModule",
  "NotificationPermissionsModule",
  "NotificationPresenterModule",
  "NotificationScheduler",
  "NotificationsEmitterModule",
  "NotificationsHandlerModule",
];
const native = require("./native/notifications");

for (const name of NATIVE_HALVES) jest.doMock(`expo-notifications/build/${name}`, () => native);
// It only renews a token for Expo's push service, which the app never asks for.
jest.doMock("expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));

module.exports = { ...jest.requireActual("expo-notifications"), phone: native.phone };
