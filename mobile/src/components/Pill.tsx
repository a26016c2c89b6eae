import type { ReactElement } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { colours, tintOf, type Tone } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { styles } from "./Pill.styles";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Filled with its tone, for what is urgent. */
  isSolid?: boolean;
}

export function Pill({ label, tone = "secondary", icon, isSolid }: PillProps): ReactElement {
  const ink = isSolid ? "onBrand" : tone;
  const ground = isSolid ? colours[tone] : tintOf(tone);
  return (
    <View style={[styles.pill, { borderColor: colours[tone], backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={12} tone={ink} />}
      <AppText variant="label" tone={ink} style={shared.shrink}>
        {label}
      </AppText>
    </View>
  );
}
