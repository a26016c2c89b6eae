import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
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
  // Plain notices are part of the page. A coloured one tells of something that has happened.
  useAnnouncement(tone !== "brand" && tone !== "secondary" && text);
  const backgroundColor = tone === "caution" ? colours.cautionGround : tintOf(tone);
  return (
    <View aria-live="polite" style={[styles.box, { borderColor: colours[tone], backgroundColor }]}>
      {!hasLargeText && <Icon name={icon} tone={tone} />}
      <View style={[shared.fill, shared.stack]}>
        <AppText>{text}</AppText>
        {children}
      </View>
    </View>
  );
}
