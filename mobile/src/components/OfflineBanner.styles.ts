import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  band: { backgroundColor: colours.slate },
  content: { paddingHorizontal: space.gutter, paddingVertical: 6 },
});
