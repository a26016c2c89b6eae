import moment from "moment";
import type { ReactElement } from "react";
import { View } from "react-native";
import { strings } from "../i18n/en";
import { AppText } from "./AppText";
import { styles } from "./DateTile.styles";

export function DateTile({ day }: { day: string }): ReactElement {
  const date = moment.utc(day);
  return (
    <View style={styles.tile}>
      <AppText variant="label" tone="event">
        {date.format(strings.feed.tile.month).toUpperCase()}
      </AppText>
      <AppText variant="title" tone="event">
        {date.format(strings.feed.tile.day)}
      </AppText>
    </View>
  );
}
