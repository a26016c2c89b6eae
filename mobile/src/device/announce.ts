import { AccessibilityInfo, Platform } from "react-native";

/** Has a phone's screen reader say `message` once it has finished what it is saying. */
export function announce(message: string): void {
  if (Platform.OS !== "web")
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Android and browsers read out a change to an `aria-live` view. iOS has no such thing. */
export const readsLiveRegions: boolean = Platform.OS !== "ios";
