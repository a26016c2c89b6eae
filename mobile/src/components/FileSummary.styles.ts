import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  tile: { padding: space.md, borderRadius: radii.control, backgroundColor: colours.cautionGround },
});
