import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { linkBase } from "../device/linkBase";
import { useSession } from "../store/session";
import type { StackParams } from "./routes";
import { STACK_SCREENS } from "./stackScreens";

/** A newcomer starts at Sign-in; anyone who has signed in or chosen to be a guest, at the feed. */
export function firstScreen(): "Tabs" | "SignIn" {
  const { session, isGuest } = useSession.getState();
  return session || isGuest ? "Tabs" : "SignIn";
}

export function createLinking(): LinkingOptions<StackParams> {
  const { prefixes, path } = linkBase();
  const tabs = { Feed: "feed", Favourites: "favourites", Forms: "forms", Inbox: "inbox", Me: "me" };
  const paths = Object.entries(STACK_SCREENS).map(([name, screen]) => [name, screen.path]);
  return {
    prefixes,
    config: {
      path,
      initialRouteName: "Tabs",
      screens: { Tabs: { screens: tabs }, ...Object.fromEntries(paths) },
    },
    getStateFromPath: (link, config) => {
      const state = getStateFromPath(link, config);
      const isNewcomerAtSignIn =
        firstScreen() === "SignIn" && state?.routes.at(-1)?.name === "SignIn";
      return state && !isNewcomerAtSignIn ? state : { routes: [{ name: firstScreen() }] };
    },
  };
}
