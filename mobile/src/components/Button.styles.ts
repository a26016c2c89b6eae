import { StyleSheet } from "react-native";
import { colours, radii, space, TOUCH_TARGET } from "../styles/tokens";

export const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colours.clear,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colours.brand },
  outlined: { borderColor: colours.brand, backgroundColor: colours.surface },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
  danger: { backgroundColor: colours.emergency },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, textAlign: "center" },
});
