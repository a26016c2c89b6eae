import { StyleSheet } from "react-native";
import { colours, space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  note: { paddingHorizontal: space.gutter, paddingTop: space.lg },
  unread: { borderLeftWidth: space.xs, borderLeftColor: colours.brand },
});
