import { StyleSheet } from "react-native";
import { space } from "../styles/tokens";

export const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.gutter, paddingTop: space.md },
  end: { padding: space.md },
});
