import { enableScreens } from "react-native-screens";

/** Takes tabs that are out of sight out of the keyboard's way. */
export const hideCoveredScreens = (): void => enableScreens();
