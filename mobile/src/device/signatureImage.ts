import type { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

/** Gives `send` the view as a PNG in a multipart body, and leaves no copy on the phone. */
export async function withImageOf<Reply>(
  view: View,
  name: string,
  send: (body: FormData) => Promise<Reply>,
): Promise<Reply> {
  const uri = await captureRef(view, { format: "png" });
  const body = new FormData();
  // React Native's own form part for a file on disk, which the DOM's types do not know.
  body.append("file", { uri, name, type: "image/png" } as unknown as Blob);
  return send(body).finally(() => releaseCapture(uri));
}
