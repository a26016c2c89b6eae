import type { View } from "react-native";

// A phone's screen reader follows screens and sheets by itself.

export const holdFocus =
  (_screen: View): (() => void) =>
  () => {};

export function regainFocus(): void {}

/** Would raise the keyboard over the error, so a phone only scrolls to the field. */
export function focusField(_frame: View): void {}
