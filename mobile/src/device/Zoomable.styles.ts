import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden", alignItems: "center", justifyContent: "center" },
  photo: { position: "absolute", pointerEvents: "none" },
});
