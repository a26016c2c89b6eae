import { StyleSheet } from "react-native";
import { radii, space, tintOf } from "../styles/tokens";

export const styles = StyleSheet.create({
  tile: { padding: space.md, borderRadius: radii.control, backgroundColor: tintOf("caution") },
});
