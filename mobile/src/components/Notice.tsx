import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { shared } from "../styles/shared";
import { colours, hasLargeText, tintOf, type Tone } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { styles } from "./Notice.styles";

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function Notice({
  text,
  tone = "brand",
  icon = "info-circle",
  children,
}: NoticeProps): ReactElement {
  return (
    <View
      aria-live="polite"
      style={[styles.box, { borderColor: colours[tone], backgroundColor: tintOf(tone) }]}
    >
      {!hasLargeText && <Icon name={icon} tone={tone} />}
      <View style={[shared.fill, shared.stack]}>
        <AppText>{text}</AppText>
        {children}
      </View>
    </View>
  );
}
