import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { LocalFile } from "./files.types";

export async function withImageOf<Reply>(
  view: View,
  name: string,
  send: (file: LocalFile) => Promise<Reply>,
): Promise<Reply> {
  const uri = await captureRef(view, { format: "png", result: "data-uri" });
  return send({ uri, name, mime: "image/png" });
}
