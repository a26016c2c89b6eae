import { StyleSheet } from "react-native";
import { faces } from "../device/typefaces";
import { colours, radii, space, TAB_BAR_HEIGHT } from "../styles/tokens";

export const styles = StyleSheet.create({
  bar: { backgroundColor: colours.surface, boxShadow: "0 -1px 4px rgba(0, 0, 0, 0.06)" },
  row: { flexDirection: "row", minHeight: TAB_BAR_HEIGHT, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, minWidth: 56, alignItems: "center", gap: 2, paddingVertical: space.sm },
  chosenLabel: faces.bold,
  count: {
    position: "absolute",
    top: -6,
    left: 15,
    minWidth: 22,
    paddingHorizontal: space.xs,
    overflow: "hidden",
    textAlign: "center",
    borderWidth: 2,
    borderColor: colours.surface,
    borderRadius: radii.card,
    backgroundColor: colours.brand,
  },
});
