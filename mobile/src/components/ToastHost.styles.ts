import { StyleSheet } from "react-native";
import { colours, COLUMN_WIDTH, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  toast: {
    width: "90%",
    maxWidth: COLUMN_WIDTH - 2 * space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    backgroundColor: colours.text,
  },
  untouchable: { pointerEvents: "none" },
  content: { justifyContent: "space-between" },
  action: { justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
