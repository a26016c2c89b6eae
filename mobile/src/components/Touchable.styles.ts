import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../styles/tokens";

export const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
});
