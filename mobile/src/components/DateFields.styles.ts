import { StyleSheet } from "react-native";
import { hasLargeText } from "../styles/tokens";

export const styles = StyleSheet.create({
  day: { flexGrow: 1, flexBasis: hasLargeText ? "100%" : 220 },
  time: { flexGrow: 1, flexBasis: hasLargeText ? 220 : 160 },
});
