import { StyleSheet } from "react-native";
import { colours, radii, tintOf } from "../styles/tokens";

export const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colours.onBrandFaint,
  },
  onLight: { backgroundColor: tintOf("brand") },
  disabled: { opacity: 0.35 },
});
