import { StyleSheet } from "react-native";
import { colours } from "../styles/tokens";

export const styles = StyleSheet.create({
  cover: { flex: 1, backgroundColor: colours.emergency },
  page: { flex: 1, backgroundColor: colours.surface },
  content: { flexGrow: 1, justifyContent: "space-between" },
});
