import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  box: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: radii.card,
    backgroundColor: colours.background,
  },
  fact: { flexDirection: "row", gap: space.md },
  struck: { textDecorationLine: "line-through" },
});
