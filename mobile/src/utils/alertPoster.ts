import { safeMarkdown } from "@tribal-news/contract";

const STYLE = `body{font:18pt/1.4 sans-serif;margin:1.5cm;overflow-wrap:anywhere}
h1{font-size:32pt;line-height:1.2;border:4pt solid;padding:.5cm}p{white-space:pre-line}`;

/** A page for a notice board, from plain text whose first paragraph is the headline. */
export function alertPoster(text: string): string {
  const [headline, ...paragraphs] = safeMarkdown().utils.escapeHtml(text).split("\n\n");
  const body = paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join("");
  return `<!doctype html><meta charset="utf-8"><title>${headline}</title><style>${STYLE}</style><h1>${headline}</h1>${body}`;
}
