import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../components/AppText";
import { Icon, type IconName } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { arrowKeyProps } from "../device/keys";
import { useUnreadCount } from "../hooks/useUnreadCount";
import { strings } from "../i18n/en";
import { shared } from "../styles/shared";
import { styles } from "./BottomBar.styles";
import type { TabParams } from "./routes";

const ICONS: Record<keyof TabParams, IconName> = {
  Feed: "newspaper",
  Favourites: "heart",
  Forms: "clipboard-list",
  Inbox: "bell",
  Me: "user",
};
const MOST_SHOWN = 99;

export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unread = useUnreadCount();
  return (
    <View
      role="navigation"
      aria-label={strings.common.mainTabs}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" {...arrowKeyProps("moves")} style={[shared.column, styles.row]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const title = strings.common.tabs[name];
          const isChosen = index === state.index;
          const tone = isChosen ? "brand" : "secondary";
          const count = name === "Inbox" ? unread : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={count > 0 ? strings.common.tabWithUnread(title, count) : title}
              aria-selected={isChosen}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                if (!isChosen) navigation.navigate(name);
              }}
            >
              <View>
                <Icon name={ICONS[name]} size={20} tone={tone} />
                {count > 0 && (
                  <AppText
                    variant="fixed"
                    tone="onBrand"
                    style={[styles.chosenLabel, styles.count]}
                  >
                    {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
                  </AppText>
                )}
              </View>
              <AppText variant="fixed" tone={tone} style={isChosen && styles.chosenLabel}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
