import { File } from "expo-file-system";
import { printAsync, type PrintOptions } from "expo-print";
import { picturePage } from "../utils/picturePage";
import type { LocalFile } from "./files.types";

// iOS rejects when the person closes the print sheet.
const print = (options: PrintOptions): Promise<void> =>
  printAsync(options).catch((error: Error & { code?: string }) => {
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });

export const printHtml = (html: string): Promise<void> => print({ html });

/** Only a PDF can be printed by its address. */
export async function printFile({ uri, mime }: LocalFile): Promise<void> {
  if (mime === "application/pdf") return print({ uri });
  return printHtml(picturePage(`data:${mime};base64,${await new File(uri).base64()}`));
}
