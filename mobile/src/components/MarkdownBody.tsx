// PLACEHOLDER

export const MarkdownBody = (_props: { text: string }): null => null;
