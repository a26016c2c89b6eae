import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { exchange } from "../api/transport";
import { RECONNECT_INTERVAL } from "../constants/limits";
import { watchNetwork } from "../device/network";
import { isOfflineNow, setOffline } from "../store/connection";

/** Looks for the server while offline, so that the banner clears by itself. Returns how to stop. */
export function watchConnection(): () => void {
  const probe = (): void => {
    if (isOfflineNow() && focusManager.isFocused()) {
      exchange({ url: "/health" }).catch(() => {});
    }
  };
  setOffline(false);
  const timer = setInterval(probe, RECONNECT_INTERVAL);
  const stopWatching = watchNetwork((isConnected) => (isConnected ? probe() : setOffline(true)));
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    probe();
  });
  return () => {
    clearInterval(timer);
    stopWatching();
    appState.remove();
  };
}
