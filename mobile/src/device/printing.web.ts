import { picturePage } from "../utils/picturePage";
import type { LocalFile } from "./files.types";
import { canShow, handOver } from "./sharing.web";

let lastFrame: HTMLIFrameElement | undefined;

/** Prints from a frame of its own, since `window.print` would print the app. */
async function printInFrame(content: { src: string } | { srcdoc: string }): Promise<void> {
  lastFrame?.remove();
  const frame = (lastFrame = Object.assign(document.createElement("iframe"), content));
  frame.style.cssText = "position:fixed;width:0;height:0;border:0;visibility:hidden";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const page = frame.contentWindow!;
  page.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
  page.print();
}

export const printHtml = (html: string): Promise<void> => printInFrame({ srcdoc: html });

/** A browser that cannot show a PDF saves it, to be printed from the app that can. */
export async function printFile(file: LocalFile): Promise<void> {
  if (!canShow(file)) return handOver(file);
  if (file.mime !== "application/pdf") return printHtml(picturePage(file.uri));
  return printInFrame({ src: file.uri }).catch(() => handOver(file));
}
