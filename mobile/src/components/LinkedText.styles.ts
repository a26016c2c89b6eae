import { StyleSheet } from "react-native";
import { colours } from "../styles/tokens";

export const styles = StyleSheet.create({
  link: { color: colours.brand, textDecorationLine: "underline" },
});
