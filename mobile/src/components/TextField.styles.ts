import { StyleSheet } from "react-native";
import { colours, typography } from "../styles/tokens";

export const styles = StyleSheet.create({
  text: { ...typography.body, color: colours.text },
  multiline: { minHeight: 132, textAlignVertical: "top" },
  disabled: { backgroundColor: colours.background },
});
