import { StyleSheet } from "react-native";
import { radii, space, tintOf } from "../styles/tokens";

export const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    alignItems: "center",
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: tintOf("event"),
  },
});
