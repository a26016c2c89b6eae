import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  status: { justifyContent: "space-between" },
});
