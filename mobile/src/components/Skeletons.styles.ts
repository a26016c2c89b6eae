import { StyleSheet } from "react-native";
import { colours, radii, space } from "../styles/tokens";

export const styles = StyleSheet.create({
  bar: {
    height: 18,
    marginVertical: space.xs,
    borderRadius: radii.control,
    backgroundColor: colours.hairline,
  },
});
