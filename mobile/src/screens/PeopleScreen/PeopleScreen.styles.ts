import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.lg },
});
