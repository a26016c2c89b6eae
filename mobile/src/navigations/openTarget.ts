import type { InboxItem, TargetType } from "@tribal-news/contract";
import { navigator } from "./routes";

const SCREENS = {
  post: "PostDetail",
  form: "FormFill",
  request: "Authorization",
  ticket: "Ticket",
} as const satisfies Record<TargetType, string>;

/** Opens what a notification is about, or else the Inbox. On a cold start it waits for the screens. */
export function openTarget(target: Pick<InboxItem, "targetType" | "targetId">): void {
  const { targetType, targetId } = target;
  if (!navigator.isReady()) {
    const stop = navigator.addListener("ready", () => {
      stop();
      openTarget(target);
    });
  } else if (targetType && targetId) navigator.navigate(SCREENS[targetType], { id: targetId });
  else navigator.navigate("Tabs", { screen: "Inbox" }, { pop: true });
}
