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
}

export function Pill({ label, tone = "secondary", icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { borderColor: colours[tone], backgroundColor: tintOf(tone) }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="label" tone={tone} style={shared.shrink}>
        {label}
      </AppText>
    </View>
  );
}
