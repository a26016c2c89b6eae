import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.xs },
  pinned: { borderColor: colours.brand },
  photo: { width: "100%", aspectRatio: 2, borderRadius: radii.control },
  summary: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  words: { flex: 1, gap: 6 },
  footer: { paddingTop: space.xs, borderTopWidth: 1, borderColor: colours.hairline },
});
