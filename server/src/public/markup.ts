import { safeMarkdown } from "@tribal-news/contract";

// XML and iCalendar have no way at all to write these.
const UNWRITABLE = /[^\t\n\r\x20-\x7e\xa0-\ufffd\u{10000}-\u{10ffff}]/gu;

export const writable = (text: string): string => text.replace(UNWRITABLE, " ");

/** HTML or XML that is safe to send as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Part = Markup | string | number | false | null | undefined | Part[];

function write(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(write).join("");
  if (part === false || part === null || part === undefined) return "";
  return safeMarkdown().utils.escapeHtml(writable(String(part)));
}

/** A template whose values stay text, unless they are `Markup` themselves. Indentation is left out. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  const pieces = strings.map((text, index) => text.replace(/\n +/g, "\n") + write(parts[index]));
  return new Markup(pieces.join(""));
}

export const fromMarkdown = (body: string): Markup =>
  new Markup(writable(safeMarkdown().render(body)));
