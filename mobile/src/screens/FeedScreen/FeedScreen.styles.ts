import { StyleSheet } from "react-native";
import { colours, radii, space } from "../../styles/tokens";

export const styles = StyleSheet.create({
  searchBand: { paddingBottom: space.md, backgroundColor: colours.surface },
  newPosts: { position: "absolute", top: space.md, alignSelf: "center", borderRadius: radii.pill },
});
