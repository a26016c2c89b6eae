import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  band: { borderBottomWidth: 1, borderColor: colours.hairline, backgroundColor: colours.surface },
  row: {
    flexDirection: "row",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
});
