import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  chip: {
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
  chosen: { borderColor: colours.brand, backgroundColor: colours.brand },
});
