import { StyleSheet } from "react-native";
import { colours, space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center", gap: space.xs },
  line: { flex: 1, width: 2, marginBottom: space.xs, backgroundColor: colours.hairline },
  words: { flex: 1, paddingBottom: space.md },
});
