import { StyleSheet } from "react-native";
import { radii, space, tintOf } from "../styles/tokens";

export const styles = StyleSheet.create({
  state: {
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  disc: { padding: space.gutter, borderRadius: radii.pill, backgroundColor: tintOf("brand") },
});
