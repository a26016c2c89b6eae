import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  // Short enough to leave the thread in sight above a keyboard.
  input: { minHeight: 64, maxHeight: 120 },
});
