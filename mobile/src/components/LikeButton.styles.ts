import { StyleSheet } from "react-native";
import { space } from "../styles/tokens";

export const styles = StyleSheet.create({
  heart: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
    marginLeft: "auto",
  },
});
