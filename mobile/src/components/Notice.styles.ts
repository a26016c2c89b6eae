import { StyleSheet } from "react-native";
import { radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
