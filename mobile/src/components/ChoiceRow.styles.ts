import { StyleSheet } from "react-native";
import { space } from "../styles/tokens";

export const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  markLast: { flexDirection: "row-reverse" },
});
