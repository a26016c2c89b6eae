import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { announce, readsLiveRegions } from "../device/announce";

/** Goes with an `aria-live` view, and says its words where the platform would not. */
export function useAnnouncement(message: string | false | undefined): void {
  const screen = use(NavigationContext);
  useEffect(() => {
    if (message && !readsLiveRegions && screen?.isFocused() !== false) announce(message);
  }, [message, screen]);
}
