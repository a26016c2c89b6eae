import type { TextStyle } from "react-native";
import { faces, styleScale, textScale } from "../device/typefaces";

export const colours = {
  brand: "#1D1283",
  onBrand: "#FFFFFF",
  onBrandFaint: "rgba(255, 255, 255, 0.16)",
  background: "#F9FAFB",
  surface: "#FFFFFF",
  text: "#1F2937",
  secondary: "#4B5563",
  hairline: "#E5E7EB",
  outline: "#6B7280",
  slate: "#374151",
  scrim: "rgba(17, 24, 39, 0.6)",
  shade: "rgba(0, 0, 0, 0.88)",
  clear: "rgba(0, 0, 0, 0)",
  news: "#1D4ED8",
  event: "#047857",
  job: "#6D28D9",
  caution: "#92400E",
  cautionGround: "#FEF3C7",
  emergency: "#B91C1C",
} as const;

/** The colours that text, icons and pills may take. */
export type Tone =
  "brand" | "onBrand" | "text" | "secondary" | "news" | "event" | "job" | "caution" | "emergency";

/** A tone at 8%, as the ground behind it. */
export const tintOf = (tone: Tone): string => `${colours[tone]}14`;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 } as const;
export const radii = { control: 8, card: 12, carousel: 16, sheet: 20, pill: 999 } as const;
export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 62;
export const COLUMN_WIDTH = 680;

/** True when text is large enough that things side by side should stack. */
export const hasLargeText: boolean = textScale >= 1.4;

/** Headings grow less than body text, so that one long word still fits a small screen. */
export const MAX_HEADING_SCALE = 1.5;

/** The header band stays on screen, so it grows least. */
export const MAX_BAND_SCALE = 1.2;

const sized = (size: number, face: TextStyle, leading: number, scale = styleScale): TextStyle => ({
  ...face,
  fontSize: size * scale,
  lineHeight: Math.round(size * scale * leading),
});
const headingScale = Math.min(styleScale, MAX_HEADING_SCALE);

export const typography = {
  display: sized(28, faces.bold, 1.25, headingScale),
  title: sized(24, faces.bold, 1.3, headingScale),
  heading: sized(20, faces.bold, 1.35, headingScale),
  subheading: sized(18, faces.bold, 1.35),
  bandTitle: sized(18, faces.bold, 1.3, Math.min(styleScale, MAX_BAND_SCALE)),
  lead: sized(18, faces.regular, 1.5),
  body: sized(16, faces.regular, 1.5),
  strong: sized(16, faces.bold, 1.5),
  small: sized(14, faces.regular, 1.45),
  smallStrong: sized(14, faces.bold, 1.45),
  /** For the offline banner, which never scrolls away. */
  banner: sized(14, faces.regular, 1.45, headingScale),
  bannerStrong: sized(14, faces.bold, 1.45, headingScale),
  caption: sized(13, faces.regular, 1.4),
  label: sized(13, faces.bold, 1.4),
  /** For the tab bar and the logo, which have no room to grow. */
  fixed: sized(13, faces.regular, 1.4, 1),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
