import { StyleSheet } from "react-native";
import { colours, hasLargeText, space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: { flexGrow: 1, flexBasis: hasLargeText ? "100%" : "40%", paddingHorizontal: space.md },
  urgent: { backgroundColor: colours.emergency, borderColor: colours.emergency },
});
