import { StyleSheet } from "react-native";
import { radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  banner: { padding: space.gutter, gap: space.sm },
  standing: { gap: space.sm },
  advice: {
    marginHorizontal: space.gutter,
    marginTop: space.lg,
    padding: space.lg,
    gap: space.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
