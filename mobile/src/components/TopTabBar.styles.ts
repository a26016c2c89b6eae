import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  band: { backgroundColor: colours.surface },
  row: { flexDirection: "row", flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderBottomWidth: 3,
    borderColor: colours.clear,
  },
  chosen: { borderColor: colours.brand },
});
