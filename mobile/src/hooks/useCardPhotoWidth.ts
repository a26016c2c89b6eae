import { useWindowDimensions } from "react-native";

/** Phones get the light copy however sharp their screens, since their data is what costs. */
export function useCardPhotoWidth(): number {
  return useWindowDimensions().width > 560 ? 960 : 480;
}
