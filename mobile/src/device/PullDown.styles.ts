import { StyleSheet } from "react-native";
import { radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  wheel: { position: "absolute", alignSelf: "center", padding: space.sm, borderRadius: radii.pill },
});
