import { expectInInbox, markRead, savePushToken } from "../api/notifications";
import { notifier } from "../device/notifier";
import { openTarget } from "../navigations/openTarget";
import { feedLocalGateway, localGateway } from "../push/localGateway";
import type { PushGateway } from "../push/PushGateway";
import { onOwnerChange } from "../store/account";
import { currentUser, GUEST } from "../store/session";
import { stopAll } from "../utils/stopAll";

const gateway: PushGateway = localGateway;

function register(): void {
  gateway
    .register()
    .then((token) => token && currentUser() && savePushToken(token))
    // It is tried again at the next start.
    .catch(() => {});
}

/** Connects the push gateway to the app. Returns how to stop. */
export function watchPush(): () => void {
  register();
  const stops = [
    feedLocalGateway(),
    gateway.onReceive(({ itemId }) => itemId && void expectInInbox(itemId)),
    gateway.onOpen((message) => {
      openTarget(message);
      if (message.itemId && message.targetId) void markRead(message.itemId);
    }),
    onOwnerChange(async (owner, previous) => {
      if (owner !== GUEST) register();
      // The next person to hold the phone must not read the last one's notifications.
      if (previous !== GUEST) await notifier.dismissAll();
    }),
  ];
  return () => stopAll(stops);
}
