import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  band: { justifyContent: "center" },
  divided: { borderTopWidth: 1, borderTopColor: colours.surface },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
