import { createURL } from "expo-linking";

/** What comes before a screen's path in a link to the app. */
export const linkBase = (): { prefixes: string[]; path?: string } => ({
  prefixes: [createURL("/")],
});
