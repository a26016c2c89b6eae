import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { stored } from "expo-file-system";
import { serverCache } from "../../src/api/serverCache";
import { ToastHost } from "../../src/components/ToastHost";
import { startApp } from "../../src/context/startup";
import { writeVault } from "../../src/device/vault";

let stopApp;

afterEach(() => {
  stopApp?.();
  stored.clear();
  jest.clearAllMocks();
});

/** Starts the app's services as a cold start does, and mounts one part of a screen by itself. */
export async function mount(part, { as } = {}) {
  if (as) await writeVault(as.session);
  stopApp?.();
  stopApp = await startApp();
  render(
    <QueryClientProvider client={serverCache}>
      <NavigationContainer>{part}</NavigationContainer>
      <ToastHost />
    </QueryClientProvider>,
  );
}

export const filesOnPhone = () => [...stored.keys()].map(decodeURIComponent);
