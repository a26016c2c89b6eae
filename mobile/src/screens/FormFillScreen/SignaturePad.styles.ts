import { StyleSheet } from "react-native";
import { colours, radii, space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radii.control,
  },
  paper: { height: 180, backgroundColor: colours.surface },
  typed: {
    minHeight: 96,
    justifyContent: "center",
    padding: space.lg,
    backgroundColor: colours.surface,
  },
});
