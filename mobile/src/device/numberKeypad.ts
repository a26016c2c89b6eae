import { type KeyboardTypeOptions, Platform } from "react-native";

/** A keypad with the point, comma and minus sign, which the iPhone's own number pads lack. */
export const NUMBER_KEYPAD = Platform.select<KeyboardTypeOptions>({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "decimal-pad",
});
