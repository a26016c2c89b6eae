import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

/** Offline means that the server did not answer, whatever the phone says of its network. */
export const useConnection = create(() => ({ isOffline: false }));

export const useIsOffline = (): boolean => useConnection((state) => state.isOffline);

export const isOfflineNow = (): boolean => useConnection.getState().isOffline;

export function setOffline(isOffline: boolean): void {
  if (isOffline !== isOfflineNow()) useConnection.setState({ isOffline });
  onlineManager.setOnline(!isOffline);
}

/** Calls `listener` each time the server answers again. Returns how to stop. */
export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe(({ isOffline }) => !isOffline && listener());
}
