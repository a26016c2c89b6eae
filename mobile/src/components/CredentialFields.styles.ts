import { StyleSheet } from "react-native";
import { space } from "../styles/tokens";

export const styles = StyleSheet.create({
  reveal: { alignSelf: "flex-start", marginBottom: -space.sm },
});
