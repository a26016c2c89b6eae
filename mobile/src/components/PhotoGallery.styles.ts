import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  lead: { width: "100%" },
  half: { flexGrow: 1, flexBasis: "40%" },
  corner: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.scrim,
  },
});
