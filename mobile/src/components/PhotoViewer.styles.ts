import { StyleSheet } from "react-native";
import { colours, space } from "../styles/tokens";

// Stops a browser from zooming or scrolling the page under the fingers. Phones ignore it.
const ownsTouches = { touchAction: "none" };

export const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: colours.text },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  controls: { justifyContent: "center", gap: space.gutter },
  stage: {
    flex: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    ...ownsTouches,
  },
  photo: { position: "absolute", pointerEvents: "none" },
  caption: { flexGrow: 0, maxHeight: "25%", marginTop: space.md, paddingHorizontal: space.gutter },
});
