import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { LocalFile } from "./files.types";

const GRANT_READ_URI_PERMISSION = 1;

export async function shareText(content: {
  title: string;
  text?: string;
  url?: string;
}): Promise<void> {
  const { title, text = title, url } = content;
  // Android ignores `url`, so the link goes in the message.
  await Share.share({ title, message: [text, url].filter(Boolean).join("\n") });
}

export const shareFile = ({ uri, name, mime }: LocalFile): Promise<void> =>
  shareAsync(uri, { mimeType: mime, dialogTitle: name });

/** On iOS, and on an Android phone with no viewer, the share sheet lists the apps that can take it. */
export async function openFile(file: LocalFile): Promise<void> {
  if (Platform.OS !== "android") return shareFile(file);
  await startActivityAsync("android.intent.action.VIEW", {
    data: new File(file.uri).contentUri,
    type: file.mime,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(() => shareFile(file));
}

/** What follows a download. On a phone the file is already where it belongs. */
export async function handOver(_file: LocalFile): Promise<void> {}
