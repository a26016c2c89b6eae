import { StyleSheet } from "react-native";
import { space, tintOf } from "../../styles/tokens";

export const styles = StyleSheet.create({
  own: { marginLeft: space.xl, backgroundColor: tintOf("brand") },
  theirs: { marginRight: space.xl },
});
