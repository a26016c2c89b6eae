import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type RefObject, useCallback, useEffect, useRef } from "react";
import type { View } from "react-native";
import { holdFocus } from "../device/focus";
import { useToastClearance } from "../utils/toast";

/**
 * While it is in front, a screen names the browser's page, holds the keyboard's focus and keeps
 * toasts above its `bottomBars`. The ref goes on the whole screen.
 */
export function useFrontScreen(title: string, bottomBars: number): RefObject<View | null> {
  const navigation = useNavigation();
  const screen = useRef<View>(null);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useFocusEffect(useCallback(() => (screen.current ? holdFocus(screen.current) : undefined), []));
  useFocusEffect(useCallback(() => useToastClearance.setState(bottomBars), [bottomBars]));
  return screen;
}
