import { StyleSheet } from "react-native";
import { colours, radii, space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  slide: {
    flex: 1,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: radii.carousel,
    backgroundColor: colours.brand,
  },
  caption: { padding: space.lg, paddingTop: space.xl },
  kind: { flexDirection: "row", alignItems: "center", gap: space.xs },
  dots: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    marginBottom: -space.md,
  },
  stepper: { alignItems: "center", justifyContent: "center" },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colours.outline },
  chosenDot: { width: 20, backgroundColor: colours.brand },
});
