import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

export async function withImageOf<Reply>(
  view: View,
  name: string,
  send: (body: FormData) => Promise<Reply>,
): Promise<Reply> {
  const base64 = await captureRef(view, { format: "png", result: "base64" });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const body = new FormData();
  body.append("file", new Blob([bytes], { type: "image/png" }), name);
  return send(body);
}
