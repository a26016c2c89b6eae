import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.background },
  white: { backgroundColor: colours.surface },
  footer: { borderTopWidth: 1, borderColor: colours.hairline, backgroundColor: colours.surface },
  footerContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
