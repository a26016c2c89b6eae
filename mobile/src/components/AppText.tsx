import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import {
  colours,
  MAX_BAND_SCALE,
  MAX_HEADING_SCALE,
  type TextVariant,
  type Tone,
  typography,
} from "../styles/tokens";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Makes it a heading for screen readers. The header band holds level 1. */
  level?: number;
}

const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: MAX_HEADING_SCALE,
  title: MAX_HEADING_SCALE,
  heading: MAX_HEADING_SCALE,
  banner: MAX_HEADING_SCALE,
  bannerStrong: MAX_HEADING_SCALE,
  bandTitle: MAX_BAND_SCALE,
  fixed: 1,
};

export function AppText({
  variant = "body",
  tone = "text",
  level,
  style,
  ...text
}: AppTextProps): ReactElement {
  return (
    <Text
      {...(level && { role: "heading", "aria-level": level })}
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      style={[typography[variant], { color: colours[tone] }, style]}
      {...text}
    />
  );
}
