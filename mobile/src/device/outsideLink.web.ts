// A real anchor, so that the keyboard opens it and its address can be copied.
export const outsideLinkProps = (href: string): object => ({
  href,
  hrefAttrs: /^http/i.test(href) ? { target: "blank", rel: "noopener noreferrer" } : undefined,
});
