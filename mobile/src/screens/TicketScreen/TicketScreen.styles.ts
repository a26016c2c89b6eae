import { StyleSheet } from "react-native";
import { shared } from "../../styles/shared";

export const styles = StyleSheet.create({
  standing: { ...shared.wrap, justifyContent: "space-between" },
});
