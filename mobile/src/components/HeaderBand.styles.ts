import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  band: { backgroundColor: colours.brand },
  content: { minHeight: 68, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
