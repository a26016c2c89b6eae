import { StyleSheet } from "react-native";
import { colours } from "../styles/tokens";

export const styles = StyleSheet.create({
  cover: { flex: 1, backgroundColor: colours.emergency },
  content: { flexGrow: 1, justifyContent: "space-between", backgroundColor: colours.surface },
});
