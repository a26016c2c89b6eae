import { registered, triggerTaskWorkerForTestingAsync as wake } from "expo-background-task";
import { AndroidImportance, phone } from "expo-notifications";
import { phone as keychain } from "expo-secure-store";
import { Platform } from "react-native";
import "../../index";
import { notifier } from "../../src/device/notifier";
import { writeVault } from "../../src/device/vault";
import { useSession } from "../../src/store/session";
import { startOffice } from "../support/standIn";

// No test here mounts a screen: the phone loads the bundle, and runs the task and nothing else.
const [SUCCESS, FAILED] = [1, 2];
const onAndroid = Platform.OS === "android";
let standIn, admin;

beforeEach(async () => {
  phone.reset();
  useSession.setState({ session: null });
  ({ standIn, admin } = await startOffice());
  await notifier.prepare();
  await notifier.scheduleBackgroundCheck();
});

const sendAlert = (audienceGroupIds = []) =>
  admin.publish({
    kind: "alert",
    title: "Evacuation order",
    audienceGroupIds,
    alert: { severity: "emergency", instructions: "Leave now by the south bridge." },
  });

test("a locked phone raises its member's alert, urgently, after its token has expired", async () => {
  const group = await admin.post("/admin/groups", { name: "River Road" });
  const { session } = await standIn.join({ groupIds: [group.id] });
  await writeVault({ ...session, accessToken: "expired" });
  keychain.isLocked = true;
  await sendAlert([group.id]);

  expect(await wake()).toEqual([SUCCESS]);
  expect(phone.raised).toMatchObject([
    {
      content: {
        title: "Emergency: Evacuation order",
        sound: true,
        interruptionLevel: "timeSensitive",
        // What Android 7, which has no channels, goes by.
        priority: "max",
        vibrate: expect.arrayContaining([600]),
      },
    },
  ]);
  const channel = phone.channels.get(phone.raised[0].trigger?.channelId);
  expect(channel?.importance).toBe(onAndroid ? AndroidImportance.MAX : undefined);
});

test("a phone whose sign-in was ended elsewhere still raises a public alert", async () => {
  const { session } = await standIn.join();
  await writeVault({ ...session, accessToken: "expired" });
  await standIn.guest.post("/auth/logout", { refreshToken: session.refreshToken });
  await sendAlert();
  expect(await wake()).toEqual([SUCCESS]);
  expect(phone.raised).toMatchObject([{ content: { title: "Emergency: Evacuation order" } }]);
});

test("a check with no signal fails, stays scheduled, and the next one raises the alert", async () => {
  await sendAlert();
  await standIn.fail({ kind: "cut" });
  expect(await wake()).toEqual([FAILED]);
  expect([...registered.values()]).toEqual([{ minimumInterval: 15 }]);
  await standIn.recover();
  await wake();
  expect(phone.raised).toHaveLength(1);
});

test("notifications that are switched off count as blocked, though the permission is held", async () => {
  expect(await notifier.alertReach()).toBe("allowed");
  phone.isSwitchedOff = true;
  expect(await notifier.alertReach()).toBe("blocked");
});
