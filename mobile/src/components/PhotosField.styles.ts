import { StyleSheet } from "react-native";
import { radii } from "../styles/tokens";

export const styles = StyleSheet.create({
  preview: { height: 140, borderRadius: radii.control },
});
