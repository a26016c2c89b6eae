import { StyleSheet } from "react-native";
import { colours, radii, TOUCH_TARGET, typography } from "../styles/tokens";

export const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
  initials: { ...typography.strong, fontSize: 16, lineHeight: 22 },
});
