// PLACEHOLDER
import type { Picture } from "@tribal-news/contract";
import type { StyleProp, ViewStyle } from "react-native";
export const Photo = (_props: {
  picture: Picture;
  width: number;
  style?: StyleProp<ViewStyle>;
}): null => null;
