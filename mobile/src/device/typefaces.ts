import { loadAsync } from "expo-font";
import { PixelRatio, type TextStyle } from "react-native";

export const faces: Record<"regular" | "bold" | "italic" | "code", TextStyle> = {
  regular: { fontFamily: "BCSans-Regular" },
  bold: { fontFamily: "BCSans-Bold" },
  italic: { fontFamily: "BCSans-Italic" },
  code: { fontFamily: process.env.EXPO_OS === "ios" ? "Menlo" : "monospace" },
};

/** How much the person has enlarged text. */
export const textScale: number = PixelRatio.getFontScale();

/** The part of `textScale` that styles must apply themselves. A phone applies all of it. */
export const styleScale: number = 1;

export function loadTypefaces(): Promise<void> {
  return loadAsync({
    "BCSans-Regular": require("../../assets/fonts/BCSans-Regular.ttf"),
    "BCSans-Bold": require("../../assets/fonts/BCSans-Bold.ttf"),
    "BCSans-Italic": require("../../assets/fonts/BCSans-Italic.ttf"),
  });
}
