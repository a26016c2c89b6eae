// A real anchor, so that the keyboard opens it and its address can be copied.
export const outsideLinkProps = (href: string): object => ({
  href,
  // Among right-to-left words, a number's groups would otherwise be drawn in reverse.
  dir: href.startsWith("tel:") ? "ltr" : undefined,
  hrefAttrs: /^http/i.test(href) ? { target: "blank", rel: "noopener noreferrer" } : undefined,
});
