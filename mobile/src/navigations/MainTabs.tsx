import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { strings } from "../i18n/en";
import { FavouritesScreen } from "../screens/FavouritesScreen/FavouritesScreen";
import { FeedScreen } from "../screens/FeedScreen/FeedScreen";
import { InboxScreen } from "../screens/InboxScreen/InboxScreen";
import { BottomBar } from "./BottomBar";
import { late } from "./late";
import type { TabParams } from "./routes";
import { ScreenGate } from "./ScreenGate";

const Tabs = createBottomTabNavigator<TabParams>();
const FormsScreen = late("FormsScreen");
const MeScreen = late("MeScreen");
const FOR_ACCOUNTS = ["Favourites", "Forms", "Me"];

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} />}
      screenLayout={({ route: { name }, children }) => (
        <ScreenGate
          needs={FOR_ACCOUNTS.includes(name) ? "account" : "anyone"}
          title={strings.common.tabs[name]}
        >
          {children}
        </ScreenGate>
      )}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Favourites" component={FavouritesScreen} />
      <Tabs.Screen name="Forms" component={FormsScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
