import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  // A post brings its own margins.
  bleed: { marginHorizontal: -space.gutter },
});
