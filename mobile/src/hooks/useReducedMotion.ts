import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** Asked once, at start-up: a sheet must know before it is first drawn. */
export const useReducedMotion = create<boolean>(() => false);

const remember = (isOn: boolean): void => useReducedMotion.setState(isOn);
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);
