import { StyleSheet } from "react-native";
import { colours, hasLargeText, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  band: { backgroundColor: colours.surface },
  row: { flexDirection: "row", flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    // Large text wraps the tabs, and then only their rules tell them apart.
    borderColor: hasLargeText ? colours.hairline : colours.clear,
  },
  chosen: { borderColor: colours.brand },
});
