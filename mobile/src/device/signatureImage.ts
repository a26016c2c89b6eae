import type { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { LocalFile } from "./files.types";

/** Gives `send` the view as a PNG, and leaves no copy on the phone. */
export async function withImageOf<Reply>(
  view: View,
  name: string,
  send: (file: LocalFile) => Promise<Reply>,
): Promise<Reply> {
  const path = await captureRef(view, { format: "png" });
  // Android gives a URL, and iOS a bare path.
  const uri = path.replace(/^\//, "file:///");
  return send({ uri, name, mime: "image/png" }).finally(() => releaseCapture(path));
}
