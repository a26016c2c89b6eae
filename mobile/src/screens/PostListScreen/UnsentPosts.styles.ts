import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  cards: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
