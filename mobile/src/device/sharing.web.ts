import { strings } from "../i18n/en";
import { showToast } from "../utils/toast";
import type { LocalFile } from "./files.types";

/** False where the browser has no share sheet for this. Closing the sheet is not a failure. */
async function offer(content: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(content)) return false;
  return navigator.share(content).then(
    () => true,
    (error: Error) => error.name === "AbortError",
  );
}

export async function shareText(content: {
  title: string;
  text?: string;
  url?: string;
}): Promise<void> {
  if (await offer(content)) return;
  await navigator.clipboard.writeText([content.text, content.url].filter(Boolean).join("\n"));
  showToast(strings.media.linkCopied);
}

/** What follows a download: the browser's own save. */
export async function handOver({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

export async function shareFile(file: LocalFile): Promise<void> {
  const blob = await (await fetch(file.uri)).blob();
  if (!(await offer({ files: [new File([blob], file.name, { type: file.mime })] })))
    await handOver(file);
}

export const canShow = ({ mime }: LocalFile): boolean =>
  mime !== "application/pdf" || navigator.pdfViewerEnabled;

export async function openFile(file: LocalFile): Promise<void> {
  if (!canShow(file) || !window.open(file.uri)) await handOver(file);
}
