// PLACEHOLDER

export const AttachmentView = (_props: { mediaKey: string; label: string }): null => null;
