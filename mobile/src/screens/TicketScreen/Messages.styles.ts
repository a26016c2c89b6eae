import { StyleSheet } from "react-native";
import { hasLargeText, space, tintOf } from "../../styles/tokens";

const INDENT = hasLargeText ? space.md : space.xl;

export const styles = StyleSheet.create({
  own: { marginLeft: INDENT, backgroundColor: tintOf("brand") },
  theirs: { marginRight: INDENT },
});
