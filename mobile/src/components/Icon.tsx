import createIconSet from "@expo/vector-icons/createIconSet";
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colours, type Tone } from "../styles/tokens";
import { styles } from "./Icon.styles";

export type IconName = keyof typeof glyphs;

// Two sets by hand: the ready-made FontAwesome5 one also brings the brand logos and their font.
const Solid = createIconSet(
  glyphs,
  "FontAwesome5Free-Solid",
  require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf"),
);
const Outline = createIconSet(
  glyphs,
  "FontAwesome5Free-Regular",
  require("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Regular.ttf"),
);

export const loadIcons = (): Promise<unknown> =>
  Promise.allSettled([Solid.loadFont(), Outline.loadFont()]);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only some icons have an outline: heart, circle, square and a few more. */
  outline?: boolean;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 18, tone = "brand", outline }: IconProps): ReactElement {
  const Glyph = outline ? Outline : Solid;
  return (
    <View aria-hidden style={[styles.box, { width: size * 1.25, height: size * 1.25 }]}>
      <Glyph name={name} size={size} color={colours[tone]} />
    </View>
  );
}
