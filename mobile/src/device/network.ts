import NetInfo from "@react-native-community/netinfo";
import { serverAddress } from "./serverAddress";

/** Reports the phone joining and leaving networks. Returns how to stop. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  // By default NetInfo would probe one of Google's addresses.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
