import { StyleSheet } from "react-native";
import { space } from "../styles/tokens";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
