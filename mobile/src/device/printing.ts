// PLACEHOLDER
export async function printHtml(_html: string): Promise<void> {}
