import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { serverCache } from "./src/api/serverCache";
import { EmergencyTakeover } from "./src/components/EmergencyTakeover";
import { ToastHost } from "./src/components/ToastHost";
import { ClockProvider } from "./src/context/ClockProvider";
import { StartupGate } from "./src/context/StartupGate";
import { RootNavigator } from "./src/navigations/RootNavigator";

export function App(): ReactElement {
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={serverCache}>
        <StatusBar style="light" />
        <StartupGate>
          <ClockProvider>
            <RootNavigator />
            <EmergencyTakeover />
          </ClockProvider>
        </StartupGate>
        <ToastHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
