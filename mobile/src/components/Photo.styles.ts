import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  // White, so that a signature's dark ink shows on any ground.
  frame: { overflow: "hidden", backgroundColor: colours.surface },
  note: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.slate,
  },
});
