import type { ReactElement } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { hasLargeText } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import type { PillProps } from "./Pill";
import { PillRow } from "./PillRow";
import { Touchable } from "./Touchable";

interface LinkCardProps {
  title: string;
  detail?: string;
  pills?: PillProps[];
  icon?: IconName;
  onPress: () => void;
}

/** A card that opens something, read out as one item. */
export function LinkCard({
  title,
  detail,
  pills = [],
  icon,
  onPress,
}: LinkCardProps): ReactElement {
  const label = [title, ...pills.map((pill) => pill.label), detail].filter(Boolean).join(", ");
  return (
    <Touchable label={label} onPress={onPress} style={[shared.card, shared.row]}>
      {icon && !hasLargeText && <Icon name={icon} />}
      <View style={[shared.fill, shared.tightStack]}>
        {pills.length > 0 && <PillRow pills={pills} />}
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="small" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {!hasLargeText && <Icon name="chevron-right" size={14} tone="secondary" />}
    </Touchable>
  );
}
