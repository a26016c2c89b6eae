// PLACEHOLDER
export async function shareText(_content: {
  title: string;
  text?: string;
  url?: string;
}): Promise<void> {}
