import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { Screen } from "../../components/Screen";
import { Touchable } from "../../components/Touchable";
import { strings } from "../../i18n/en";
import type { ScreenProps } from "../../navigations/routes";
import { useUser } from "../../store/session";
import { shared } from "../../styles/shared";
import { styles } from "./ConsoleScreen.styles";
import { ServerWarnings } from "./ServerWarnings";

const words = strings.office.console;

type Destination = keyof typeof words.tiles;

const TILES: [Destination, IconName][] = [
  ["AlertEditor", "exclamation-triangle"],
  ["AlertList", "broadcast-tower"],
  ["PostList", "newspaper"],
  ["NoticeComposer", "bell"],
  ["FormList", "clipboard-list"],
  ["SentRequests", "file-signature"],
  ["TicketDesk", "life-ring"],
  ["People", "user"],
  ["Groups", "users"],
  ["NationSettings", "cog"],
];

export function ConsoleScreen({ navigation }: ScreenProps<"Console">): ReactElement {
  const isAdmin = useUser()?.role === "admin";
  const tiles = TILES.filter(([screen]) => isAdmin || screen === "TicketDesk");
  return (
    <Screen title={words.title}>
      {/* Warnings come after the tiles, so that nothing moves under a thumb on its way to an alert. */}
      <View style={styles.grid}>
        {tiles.map(([screen, icon]) => {
          const isUrgent = screen === "AlertEditor";
          return (
            <Touchable
              key={screen}
              label={words.tiles[screen]}
              onPress={() => navigation.navigate(screen)}
              style={[shared.card, styles.tile, isUrgent && styles.urgent]}
            >
              <Icon name={icon} size={22} tone={isUrgent ? "onBrand" : "brand"} />
              <AppText variant="strong" tone={isUrgent ? "onBrand" : "text"}>
                {words.tiles[screen]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {isAdmin && <ServerWarnings />}
    </Screen>
  );
}
