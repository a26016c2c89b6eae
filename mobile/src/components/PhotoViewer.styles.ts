import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: colours.text },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  controls: { justifyContent: "center", gap: space.gutter },
  caption: { flexGrow: 0, maxHeight: "25%", marginTop: space.md, paddingHorizontal: space.gutter },
});
