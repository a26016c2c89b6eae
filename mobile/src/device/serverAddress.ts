import Constants from "expo-constants";

const DEFAULT_PORT = 8080;

/** The API's address. In development it defaults to the computer that serves the app's code. */
export function serverAddress(): string {
  const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  const address = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:${DEFAULT_PORT}`;
  return address.replace(/\/+$/, "");
}
