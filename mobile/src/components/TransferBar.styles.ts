import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  progress: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  track: {
    height: space.sm,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colours.hairline,
  },
  done: { height: "100%", backgroundColor: colours.brand },
});
