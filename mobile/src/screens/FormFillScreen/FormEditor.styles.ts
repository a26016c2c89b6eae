import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";

export const styles = StyleSheet.create({ page: { gap: space.gutter } });
